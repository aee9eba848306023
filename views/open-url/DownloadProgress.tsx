import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {Icon} from '../../components/icons/Icon';
import {messages as common} from '../../components/messages';
import {Text} from '../../components/Text';
import {GUTTER, useColors} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {Notation} from '../../media/fields/Field';
import {amountText} from '../../media/fields/units';
import {messages} from './messages';

/** Both are unknown until the server answers; some servers never tell the total. */
export interface Amounts {
  received?: number;
  total?: number;
}

const wordsOf = ({received, total}: Amounts, notation: Notation) => {
  const size = (bytes: number) => amountText(bytes, 'bytes', notation);
  if (received === undefined) {
    return messages.connecting();
  }
  return total === undefined
    ? messages.received({received: size(received)})
    : messages.receivedOf({received: size(received), total: size(total)});
};

export const DownloadProgress = (amounts: Amounts) => {
  const t = useTranslate();
  const colors = useColors();
  const text = t(wordsOf(amounts, useNotation()));
  const {received = 0, total} = amounts;
  const percent = total ? Math.floor((100 * received) / total) : undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(messages.progress())}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
      style={look.progress}>
      <CircularProgress
        size={72}
        width={6}
        rotation={0}
        fill={percent ?? 0}
        tintColor={colors.accent}
        backgroundColor={colors.rule}>
        {() => <Icon name="download" size={24} color="muted" />}
      </CircularProgress>
      <View style={look.words}>
        {percent !== undefined && (
          <Text variant="readout">{t(common.percent({percent}))}</Text>
        )}
        <Text variant="value" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
};

const look = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', gap: GUTTER},
  words: {flex: 1, gap: 4},
});
