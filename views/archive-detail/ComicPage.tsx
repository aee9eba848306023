import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ItemScreen, type ItemProps} from '../../components/ItemScreen';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {FailurePage} from '../../components/StatePage';
import {LoadingView} from '../../components/StateView';
import {PictureViewer} from '../../components/zoom/PictureViewer';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomControls} from '../../components/zoom/ZoomControls';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {useTranslate} from '../../helpers/useTranslate';
import {decodePage} from '../../media/archive/decodePage';
import {pagesOf} from '../../media/archive/pages';
import {Failure} from '../../media/failure';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {Pager} from '../document-detail/Pager';
import {useReportIn} from '../document-detail/useReportIn';
import {messages} from './messages';

type Params = ScreenParams['ComicPage'];

/** The controls stay in place between pages, and need a size meanwhile. */
const USUAL_PAGE = {width: 2000, height: 3000};

const PageViewer = ({page, nameEncoding, ...props}: ItemProps & Params) => {
  const t = useTranslate();
  const {core} = useServices();
  const [index, setIndex] = useState(page);
  const {archive} = useReportIn(nameEncoding, props).report;
  const pages = useMemo(() => pagesOf(archive?.entries ?? []), [archive]);
  const entry = pages.at(index);
  const {uri} = props;
  const {value: picture, failure} = useOpened(
    useCallback(
      async (keep: Keep, options: JobOptions) => {
        if (!entry) {
          throw new Failure(messages.noSuchPage());
        }
        const decoded = await decodePage(core, uri, entry, options);
        keep(decoded.file);
        return decoded;
      },
      [core, entry, uri],
    ),
  );
  const zoom = useZoom(picture?.shape ?? USUAL_PAGE);
  const turnTo = (next: number) => {
    if (pages[next] && next !== index) {
      zoom.fit();
      setIndex(next);
    }
  };

  return (
    <Screen onStage title={entry?.name ?? props.item.displayName}>
      {picture ? (
        <PictureViewer
          zoom={zoom}
          label={t(messages.page({number: index + 1}))}
          draw={picture.draw}
          onSwipe={direction => turnTo(index + direction)}
        />
      ) : (
        <Page>
          {failure === undefined ? (
            <LoadingView label={t(messages.opening())} />
          ) : (
            <FailurePage title={t(messages.pageFailed())} text={t(failure)} />
          )}
        </Page>
      )}
      <View style={look.controls}>
        {pages.length > 1 && (
          <View style={look.pager}>
            <Pager
              index={index}
              count={pages.length}
              onChange={turnTo}
              words={messages}
            />
          </View>
        )}
        {failure === undefined && <ZoomControls zoom={zoom} />}
      </View>
    </Screen>
  );
};

export const ComicPage = (params: Params) => (
  <ItemScreen itemId={params.itemId}>
    {props => <PageViewer {...params} {...props} />}
  </ItemScreen>
);

const look = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 24,
    padding: 4,
  },
  pager: {flexGrow: 1, flexBasis: 300, maxWidth: 600},
});
