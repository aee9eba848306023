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
      <View style={look.name}>
        <Text variant="strong" color="accent">
          {t(messages[side]())}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={look.words}>
          {files[side].item.displayName}
        </Text>
      </View>
      {timecode !== undefined && (
        <Text variant="caption" style={look.timecode}>
          {timecode}
        </Text>
      )}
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
    bottom: 2,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'none',
  },
  source: {
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    backgroundColor: COLORS.dark.scrim,
  },
  last: {marginLeft: 'auto'},
  name: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  timecode: {fontVariant: ['tabular-nums']},
  words: {flexShrink: 1},
});
