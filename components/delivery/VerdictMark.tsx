import type {ColorToken} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {markWord, type Mark} from '../../media/delivery/verdict';
import {IconLabel} from '../IconLabel';
import {type IconName} from '../icons/Icon';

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

export const VerdictMark = ({mark, isLarge}: Props) => {
  const t = useTranslate();
  return (
    <IconLabel {...MARKS[mark]} text={t(markWord(mark))} isLarge={isLarge} />
  );
};
