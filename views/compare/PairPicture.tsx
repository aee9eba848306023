import {StyleSheet, View} from 'react-native';
import {PictureLayers} from '../../components/zoom/PictureLayers';
import {useZoom} from '../../components/zoom/useZoom';
import {ZoomFrame} from '../../components/zoom/ZoomFrame';
import type {ZoomTouches} from '../../components/zoom/zoomGesture';
import {ZoomMenu} from '../../components/zoom/ZoomMenu';
import {COLORS} from '../../helpers/theme';
import {useKeys} from '../../helpers/useKeys';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useTranslate} from '../../helpers/useTranslate';
import type {SideFacts} from '../../media/compare/Comparison';
import {messages} from './messages';
import {PairTroubles, SourceLabels} from './PairLabels';
import {SIDES, type Files, type Side} from './sides';
import type {PairFeed} from './usePairFeed';
import type {ViewChoices} from './useViewChoices';
import {useWipe, WipeClip, WipeDivider} from './Wipe';

interface Props {
  /** A's, into which B is fitted. */
  facts: SideFacts;
  files: Files;
  feed: PairFeed;
  view: ViewChoices;
}

/** The two pictures in the chosen view, under one zoom. */
export const PairPicture = ({facts, files, feed, view}: Props) => {
  const t = useTranslate();
  const {mode, shown} = view;
  const zoom = useZoom(facts.size, facts.displayAspect);
  const wipe = useWipe();
  const [{width, height} = {width: 0, height: 0}, onLayout] = useLayoutSize();
  useKeys({x: mode === 'ab' ? view.swapShown : undefined});

  const nameOf = (side: Side) =>
    messages.ofSide({
      side: messages[side](),
      text: files[side].item.displayName,
    });
  const layerOf = (side: Side) => (
    <PictureLayers
      ref={feed.targets[side]}
      zoom={zoom}
      testID={`picture-${side}`}
    />
  );
  const moveDivider: ZoomTouches['onTap'] = (_, {x}) =>
    wipe.moveTo((100 * x) / width);
  const overlaid =
    mode !== 'sideBySide' &&
    {
      wipe: {label: t(messages.wipePicture()), onTap: moveDivider},
      ab: {label: t(nameOf(shown)), onTap: view.swapShown},
      difference: {label: t(messages.differenceLabel({gain: view.gain}))},
    }[mode];
  // Two wide pictures in a tall space stand one above the other.
  const isStacked = facts.displayAspect > 1 && height > width;

  return (
    <View style={look.stage} onLayout={onLayout}>
      {overlaid ? (
        <>
          <ZoomFrame zoom={zoom} {...overlaid}>
            {layerOf('b')}
            <WipeClip
              wipe={wipe}
              width={width}
              isWhole={mode === 'ab'}
              isHidden={
                mode === 'difference' || (mode === 'ab' && shown === 'b')
              }>
              {layerOf('a')}
            </WipeClip>
          </ZoomFrame>
          {mode === 'wipe' && width > 0 && (
            <WipeDivider wipe={wipe} width={width} />
          )}
          <SourceLabels
            files={files}
            feed={feed}
            sides={mode === 'ab' ? [shown] : SIDES}
          />
        </>
      ) : (
        <View style={[look.halves, !isStacked && look.row]}>
          {SIDES.map(side => (
            <View key={side} style={look.half}>
              <ZoomFrame zoom={zoom} label={t(nameOf(side))}>
                {layerOf(side)}
              </ZoomFrame>
              <SourceLabels files={files} feed={feed} sides={[side]} />
            </View>
          ))}
        </View>
      )}
      <PairTroubles feed={feed} />
      <ZoomMenu zoom={zoom} />
    </View>
  );
};

const look = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  halves: {flex: 1, gap: 2, backgroundColor: COLORS.dark.rule},
  row: {flexDirection: 'row'},
  half: {flex: 1},
});
