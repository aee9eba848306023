import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Slider} from '../../components/forms/Slider';
import {COLORS, GUTTER} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {Chapter} from '../../media/model/mediaInfo';
import {messages} from './messages';
import type {Playback} from './usePlayback';
import {useScrubbing} from './useScrubbing';

/** More marks than this would merge into one bar. */
const MAX_CHAPTER_MARKS = 60;

const ChapterMarks = memo(
  ({chapters, endMs}: {chapters: Chapter[]; endMs: number}) =>
    chapters
      .filter(({startMs}) => startMs > 0 && startMs < endMs)
      .map(({index, startMs}) => (
        <View
          key={index}
          style={[look.mark, {left: `${(100 * startMs) / endMs}%`}]}
        />
      )),
);

interface Props {
  playback: Playback;
  chapters: Chapter[];
}

export const ScrubBar = ({playback, chapters}: Props) => {
  const t = useTranslate();
  return (
    <Slider
      {...useScrubbing(playback)}
      label={t(messages.position())}
      style={look.bar}>
      {chapters.length <= MAX_CHAPTER_MARKS && (
        <ChapterMarks chapters={chapters} endMs={playback.ruler.endMs} />
      )}
    </Slider>
  );
};

const look = StyleSheet.create({
  bar: {marginHorizontal: GUTTER, paddingTop: 16},
  mark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 8,
    backgroundColor: COLORS.dark.muted,
  },
});
