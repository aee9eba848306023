import {StyleSheet, View} from 'react-native';
import {Slider} from '../../components/forms/Slider';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useKeys} from '../../helpers/useKeys';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {clamp} from '../../media/clamp';
import type {PhraseMaker} from '../../media/phrase';

interface Props {
  /** Counted from 0. */
  index: number;
  count: number;
  onChange(index: number): void;
  /** `position` takes `{number}` and `{count}`. */
  words: Record<'previous' | 'next' | 'goTo' | 'position', PhraseMaker>;
}

/** Steps through pages by buttons, a slider or the arrow keys. */
export const Pager = ({index, count, onChange, words}: Props) => {
  const t = useTranslate();
  const {number} = useNotation();
  const goTo = (wanted: number) =>
    onChange(clamp(Math.round(wanted), 0, count - 1));
  useKeys({
    ArrowLeft: () => goTo(index - 1),
    ArrowRight: () => goTo(index + 1),
  });
  const position = t(
    words.position({number: number(index + 1), count: number(count)}),
  );
  return (
    <View style={look.row}>
      <IconButton
        icon="left"
        size={18}
        label={t(words.previous())}
        disabled={index === 0}
        onPress={() => goTo(index - 1)}
      />
      <View style={look.middle}>
        <Slider
          label={t(words.goTo())}
          value={index}
          max={count - 1}
          onStep={steps => goTo(index + steps)}
          valueText={position}
          onChange={goTo}
          style={look.slider}
        />
        <Text variant="value">{position}</Text>
      </View>
      <IconButton
        icon="right"
        size={18}
        label={t(words.next())}
        disabled={index === count - 1}
        onPress={() => goTo(index + 1)}
      />
    </View>
  );
};

const look = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 8, padding: 4},
  middle: {flex: 1, alignItems: 'center'},
  slider: {alignSelf: 'stretch', marginBottom: -8},
});
