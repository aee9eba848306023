import {View} from 'react-native';
import {VerdictMark} from '../../components/delivery/VerdictMark';
import {Text} from '../../components/Text';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {CheckResult} from '../../media/delivery/CheckResult';
import {markOfResult, summaryWords} from '../../media/delivery/verdict';
import {messages} from './messages';

export const Verdict = ({result}: {result: CheckResult}) => {
  const t = useTranslate();
  const look = useLook();
  const notation = useNotation();
  return (
    <View accessible role="status" aria-live="polite" style={look.verdict}>
      <VerdictMark isLarge mark={markOfResult(result)} />
      <Text>{t(summaryWords(result))}</Text>
      <View>
        <Text variant="small" color="muted">
          {result.item.displayName}
        </Text>
        <Text variant="small" color="muted">
          {t(messages.checkedAt({date: notation.date(result.ranAt)}))}
        </Text>
      </View>
    </View>
  );
};

const useLook = themedLook(colors => ({
  verdict: {
    gap: 8,
    padding: GUTTER,
    paddingTop: 24,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
