import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DetailLayout} from '../../components/DetailLayout';
import {FieldTable} from '../../components/FieldTable';
import {Labelled} from '../../components/forms/Labelled';
import {Segments} from '../../components/forms/Segments';
import type {ItemProps} from '../../components/ItemScreen';
import {messages as common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {LoadingView, StateView} from '../../components/StateView';
import {GUTTER} from '../../helpers/theme';
import {useLoaded} from '../../helpers/useLoaded';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {readSvgPicture} from '../../media/documents/readSvg';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';
import {DocumentBadges} from '../document-detail/DocumentBadges';
import {DocumentScreen} from '../document-detail/DocumentScreen';
import {messages} from './messages';
import {BACKDROPS, svgPage, type Backdrop} from './svgPage';

export const SvgDetail = ({item, report, uri}: ItemProps) => {
  const t = useTranslate();
  const {core, surfaces} = useServices();
  const [backdrop, setBackdrop] = useState<Backdrop>('chequered');
  const source = useLoaded(
    useCallback(
      (options: JobOptions) =>
        withOpenFile(core.open(uri), file => readSvgPicture(file, options)),
      [core, uri],
    ),
  );
  const {fault = source.failure} = report.svg!;
  const label = t(messages.preview({name: item.displayName}));
  const preview = source.value ? (
    <surfaces.WebSurface
      html={svgPage(source.value, label, backdrop)}
      label={label}
      style={look.fill}
    />
  ) : (
    <LoadingView label={t(messages.drawing())} />
  );

  return (
    <DocumentScreen item={item} report={report}>
      <DetailLayout
        aspect={4 / 3}
        tools={[]}
        picture={
          fault ? (
            <StateView icon="file-exclamation" title={t(common.noPreview())} />
          ) : (
            preview
          )
        }>
        <Page fullWidth>
          {fault !== undefined && <Notice tone="fail" text={t(fault)} />}
          <DocumentBadges report={report} />
          <FieldTable group="svg" report={report} />
          {fault === undefined && (
            <View style={look.field}>
              <Labelled
                label={t(messages.backdrop())}
                hint={t(messages.isolated())}>
                <Segments
                  label={t(messages.backdrop())}
                  options={(Object.keys(BACKDROPS) as Backdrop[]).map(
                    value => ({
                      value,
                      label: t(messages[value]()),
                    }),
                  )}
                  value={backdrop}
                  onChange={setBackdrop}
                />
              </Labelled>
            </View>
          )}
        </Page>
      </DetailLayout>
    </DocumentScreen>
  );
};

const look = StyleSheet.create({fill: {flex: 1}, field: {padding: GUTTER}});
