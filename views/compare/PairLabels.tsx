import {StyleSheet, View} from 'react-native';
import {PictureLabel, PictureLabels} from '../../components/PictureLabel';
import {Text} from '../../components/Text';
import {useLive, useLivePart} from '../../helpers/live';
import {COLORS, RADIUS} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';
import {SIDES, type Files, type Side} from './sides';
import type {PairFeed} from './usePairFeed';

interface Props {
  files: Files;
  feed: PairFeed;
}

const SourceLabel = ({files, feed, side}: Props & {side: Side}) => {
  const t = useTranslate();
  const timecode = useLivePart(feed.pair, pair => pair?.stamps[side]?.timecode);
  return (
    <View
      accessible
      testID={`source-${side}`}
      style={[look.source, side === 'b' && look.last]}>
      <Text variant="title" color="accent">
        {t(messages[side]())}
      </Text>
      <View style={look.words}>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {files[side].item.displayName}
        </Text>
        {timecode !== undefined && (
          <Text variant="badge" maxFontSizeMultiplier={1.5}>
            {timecode}
          </Text>
        )}
      </View>
    </View>
  );
};

/** Names the sources on show, with their timecodes, at the foot of a picture. */
export const SourceLabels = ({
  sides,
  ...props
}: Props & {sides: readonly Side[]}) => (
  <View style={look.foot}>
    {sides.map(side => (
      <SourceLabel key={side} {...props} side={side} />
    ))}
  </View>
);

/** What is wrong with the frames on show. */
export const PairTroubles = ({feed}: Pick<Props, 'feed'>) => {
  const t = useTranslate();
  const pair = useLive(feed.pair);
  const troubles = [
    useLive(feed.failure),
    pair?.isOutsideB && messages.outsideB(),
    ...SIDES.map(side => {
      const text = pair?.stamps[side]?.damage;
      return text && messages.ofSide({side: messages[side](), text});
    }),
  ].flatMap(trouble => (trouble ? t(trouble) : []));
  return (
    <PictureLabels>
      {troubles.map(text => (
        <PictureLabel key={text} icon="warning" text={text} />
      ))}
    </PictureLabels>
  );
};

const look = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 4,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'none',
  },
  source: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 2,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: COLORS.dark.scrim,
  },
  last: {marginLeft: 'auto'},
  words: {flexShrink: 1},
});
