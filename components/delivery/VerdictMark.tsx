import {StyleSheet, View} from 'react-native';
import type {ColorToken} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {markWord, type Mark} from '../../media/delivery/verdict';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../Text';

const MARKS: Record<Mark, {icon: IconName; color: ColorToken}> = {
  pass: {icon: 'check-circle', color: 'pass'},
  fail: {icon: 'close-circle', color: 'fail'},
  na: {icon: 'minus-circle', color: 'muted'},
  advice: {icon: 'warning', color: 'caution'},
  unchecked: {icon: 'question-circle', color: 'caution'},
  error: {icon: 'exclamation-circle', color: 'fail'},
};

interface Props {
  mark: Mark;
  isLarge?: boolean;
}

/** An outcome as an icon and a word, so that colour never stands alone. */
export const VerdictMark = ({mark, isLarge}: Props) => {
  const t = useTranslate();
  const {icon, color} = MARKS[mark];
  return (
    <View style={[look.mark, isLarge && look.large]}>
      <Icon name={icon} color={color} size={isLarge ? 32 : 18} />
      <Text variant={isLarge ? 'display' : 'label'} color={color}>
        {t(markWord(mark))}
      </Text>
    </View>
  );
};

const look = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: 4},
  large: {gap: 12},
});
