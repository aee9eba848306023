import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFieldLines} from '../../components/FieldTable';
import {HiddenLocationNotice} from '../../components/HiddenLocationNotice';
import type {ItemProps} from '../../components/ItemScreen';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {PictureScopes} from '../../components/scopes/PictureScopes';
import {LockedView} from '../../components/StateView';
import {Tabs} from '../../components/Tabs';
import {ValueTable} from '../../components/ValueTable';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import type {ImageMeta} from '../../media/model/image';
import {messages} from './messages';
import {TagsTab} from './TagsTab';
import {tagCountOf} from './tagTables';
import type {Photo} from './usePhoto';
import {WhenDecoded} from './WhenDecoded';

interface Props extends ItemProps {
  image: ImageMeta;
  photo: Photo;
}

const Overview = ({item, report, image}: Props) => {
  const t = useTranslate();
  const linesOf = useFieldLines();
  const lines = [
    ...linesOf('image', {report}),
    ...linesOf('overview', {report}),
  ];
  const cautions = [
    ...(image.hasLocation ? [messages.location()] : []),
    ...(image.hasEmbeddedVideo ? [messages.video()] : []),
    ...(image.warnings ?? []),
  ].map(t);
  return (
    <Page fullWidth>
      {!image.hasLocation && <HiddenLocationNotice item={item} />}
      {cautions.length > 0 && (
        <Notice tone="caution" text={cautions.join(' ')} />
      )}
      <ValueTable
        lines={[
          ...lines.filter(({pro}) => !pro),
          ...lines.filter(({pro}) => pro),
        ]}
      />
    </Page>
  );
};

const Tags = ({image}: Props) => {
  const t = useTranslate();
  return useGate('exif').isLocked ? (
    <Page>
      <LockedView
        feature="exif"
        title={t(messages.tagsLocked())}
        text={t(messages.tagsLockedText())}
      />
    </Page>
  ) : (
    <TagsTab image={image} />
  );
};

const Histogram = ({photo}: Props) => {
  const t = useTranslate();
  return useGate('scopes').isLocked ? (
    <Page>
      <LockedView
        feature="scopes"
        title={t(messages.histogramLocked())}
        text={t(messages.histogramLockedText())}
      />
    </Page>
  ) : (
    <WhenDecoded photo={photo}>
      {reader => <PictureScopes reader={reader} only="histogram" />}
    </WhenDecoded>
  );
};

const PANELS = {overview: Overview, tags: Tags, histogram: Histogram};
type TabKey = keyof typeof PANELS;

export const ImageTabs = (props: Props) => {
  const t = useTranslate();
  const [selected, setSelected] = useState<TabKey>('overview');
  const tabs = (Object.keys(PANELS) as TabKey[]).map(key => ({
    key,
    label: t(messages[key]()),
    count: key === 'tags' ? tagCountOf(props.image) : undefined,
  }));
  const Panel = PANELS[selected];
  return (
    <>
      <Tabs<TabKey> tabs={tabs} selected={selected} onSelect={setSelected} />
      <View
        role="tabpanel"
        aria-label={t(messages[selected]())}
        style={look.panel}>
        <Panel {...props} />
      </View>
    </>
  );
};

const look = StyleSheet.create({panel: {flex: 1}});
