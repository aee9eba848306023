import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {ItemProps} from '../../components/ItemScreen';
import {Tabs} from '../../components/Tabs';
import {useTranslate} from '../../helpers/useTranslate';
import {useStored} from '../../store/hooks';
import {selectStillsOf} from '../../store/stills';
import type {Clip} from '../player/useClip';
import {StillList} from '../still/StillList';
import {HdrTab} from './hdr/HdrTab';
import {useLight} from './hdr/useLight';
import {messages} from './messages';
import {AttachmentsTab} from './metadata/AttachmentsTab';
import {ChaptersTab} from './metadata/ChaptersTab';
import {OverviewTab} from './metadata/OverviewTab';
import {StreamsTab} from './metadata/StreamsTab';

interface Props extends ItemProps {
  clip: Clip;
}

export const MediaTabs = ({clip, ...file}: Props) => {
  const t = useTranslate();
  const {report} = file;
  const {streams = [], chapters = [], attachments = []} = report.info ?? {};
  const light = useLight(clip);
  const stills = useStored(
    state => selectStillsOf(state, file.item.id),
    shallowEqual,
  );
  const {transport, ruler} = clip.playback;
  const onJump = (timeMs: number) => transport.seek(ruler.timeOfMark(timeMs));
  const tabs = [
    {key: 'overview' as const, panel: <OverviewTab {...file} />},
    ...(['video', 'audio', 'subtitle'] as const).map(key => ({
      key,
      count: streams.filter(({type}) => type === key).length,
      panel: <StreamsTab report={report} type={key} />,
    })),
    {
      key: 'chapters' as const,
      count: chapters.length,
      panel: <ChaptersTab chapters={chapters} onJump={onJump} />,
    },
    {
      key: 'attachments' as const,
      count: attachments.length,
      panel: <AttachmentsTab attachments={attachments} />,
    },
    {
      key: 'hdr' as const,
      panel: <HdrTab report={report} clip={clip} light={light} />,
    },
    ...(stills.length > 0
      ? [
          {
            key: 'stills' as const,
            count: stills.length,
            panel: <StillList stills={stills} />,
          },
        ]
      : []),
  ].map(tab => ({...tab, label: t(messages[tab.key]())}));
  const [selected, setSelected] = useState<string>(tabs[0].key);
  const shown = tabs.find(({key}) => key === selected) ?? tabs[0];
  return (
    <>
      <Tabs tabs={tabs} selected={shown.key} onSelect={setSelected} />
      <View role="tabpanel" aria-label={shown.label} style={look.panel}>
        {shown.panel}
      </View>
    </>
  );
};

const look = StyleSheet.create({panel: {flex: 1}});
