import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconLabel} from '../../components/IconLabel';
import {Text} from '../../components/Text';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {clockText} from '../../media/fields/units';
import type {Cue, CueFlag, LineFault} from '../../media/model/documents';
import {readingSpeedOf} from '../../media/subtitles/cueFlags';
import {messages as flagWords} from '../../media/subtitles/messages';
import {messages} from './messages';

export type CueItem = Cue | LineFault;

export const CueRow = memo(({item}: {item: CueItem}) => {
  const t = useTranslate();
  const {number} = useNotation();
  if ('reason' in item) {
    return (
      <>
        <IconLabel
          icon="close-circle"
          color="fail"
          text={t(messages.line({line: number(item.line)}))}
        />
        <Text selectable>{t(item.reason)}</Text>
      </>
    );
  }
  const {startMs, endMs, text, flags} = item;
  const wordsOf = (flag: CueFlag) =>
    flag === 'tooFast'
      ? messages.tooFast({
          flag: flagWords.tooFast(),
          speed: number(readingSpeedOf(item), 0, 2),
        })
      : flagWords[flag]();
  return (
    <>
      <View accessible style={look.line}>
        <Text variant="badge" color="accent">
          {item.number}
        </Text>
        <Text variant="value" color="muted" style={look.timing}>
          {t(
            messages.timing({start: clockText(startMs), end: clockText(endMs)}),
          )}
        </Text>
        <Text variant="caption" color="muted">
          {t(
            messages.seconds({seconds: number((endMs - startMs) / 1000, 1, 3)}),
          )}
        </Text>
      </View>
      {text !== '' && <Text selectable>{text}</Text>}
      {flags && (
        <View style={look.line}>
          {flags.map(flag => (
            <IconLabel
              key={flag}
              icon="warning"
              color="caution"
              text={t(wordsOf(flag))}
            />
          ))}
        </View>
      )}
    </>
  );
});

const look = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  timing: {flexGrow: 1, flexShrink: 1, fontSize: 12},
});
