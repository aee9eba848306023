import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLive} from '../../../helpers/live';
import {GUTTER} from '../../../helpers/theme';
import {useNotation} from '../../../helpers/useNotation';
import {useRoom} from '../../../helpers/useRoom';
import {useTranslate} from '../../../helpers/useTranslate';
import type {Score} from '../../../media/compare/Comparison';
import type {Phrase} from '../../../media/phrase';
import {messages} from '../messages';
import type {Session} from '../useSession';
import {psnrText} from './scoreText';

const ScoreRow = ({name, score}: {name: Phrase; score?: Score}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {hasLargeText} = useRoom();
  const {psnr = NaN, ssim} = score ?? {};
  const cells = [
    [messages.psnr(), Number.isNaN(psnr) ? '–' : psnrText(psnr, notation)],
    [messages.ssim(), ssim === undefined ? '–' : notation.number(ssim, 4)],
  ] as const;
  return (
    <View accessible testID={name.id} style={look.row}>
      <Text
        variant="small"
        color="muted"
        style={hasLargeText ? look.above : look.cell}>
        {t(name)}
      </Text>
      {cells.map(([label, value]) => (
        <View key={label.id} style={look.cell}>
          <Text variant="caption" color="muted">
            {t(label)}
          </Text>
          <Text variant="readout">{t(value)}</Text>
        </View>
      ))}
    </View>
  );
};

export const ScoreTable = ({
  session: {feed, facts, scores},
}: {
  session: Session;
}) => (
  <>
    <ScoreRow
      name={facts.a.timeline ? messages.thisFrame() : messages.thisPhoto()}
      score={useLive(feed.pair)?.score}
    />
    {scores && <ScoreRow name={messages.wholeVideo()} score={scores} />}
  </>
);

const look = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  above: {width: '100%'},
  cell: {flexGrow: 1, minWidth: '31%'},
});
