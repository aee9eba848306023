import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {VerdictMark} from '../../components/delivery/VerdictMark';
import {Text} from '../../components/Text';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useRoom} from '../../helpers/useRoom';
import {useTranslate} from '../../helpers/useTranslate';
import type {ResultRow} from '../../media/delivery/verdict';
import {clockText} from '../../media/fields/units';
import type {Words} from '../../media/phrase';
import {useNavigator} from '../../services/context';
import {messages} from './messages';

const MIN_VALUE_WIDTH = 130;

const Value = ({label, words}: {label: Words; words: Words}) => {
  const t = useTranslate();
  const look = useLook();
  const flexBasis = MIN_VALUE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[look.value, {flexBasis}]}>
      <Text variant="caption" color="muted">
        {t(label)}
      </Text>
      <Text variant="value" selectable>
        {t(words)}
      </Text>
    </View>
  );
};

interface Props {
  row: ResultRow;
  index: number;
  itemId: string;
}

export const ResultLine = ({row, index, itemId}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const navigator = useNavigator();
  const {hasTwoColumns} = useRoom();
  const {judged, note, atMs, status} = row.line;
  const remarks = [judged, note].flatMap(words => (words ? t(words) : []));
  const values = (
    <View style={look.values}>
      <Value label={messages.wanted()} words={row.wanted} />
      <Value label={messages.actual()} words={row.actual ?? '–'} />
    </View>
  );
  return (
    <View role="listitem" style={[look.line, index % 2 === 0 && look.stripe]}>
      <View accessible style={look.facts}>
        <View style={look.row}>
          <Text variant="strong" style={look.label}>
            {t(row.label)}
          </Text>
          {hasTwoColumns && <View style={look.columns}>{values}</View>}
          <View style={hasTwoColumns && look.mark}>
            <VerdictMark mark={row.mark} />
          </View>
        </View>
        {!hasTwoColumns && values}
        {remarks.length > 0 && (
          <Text variant="caption" color="muted">
            {remarks.join(' · ')}
          </Text>
        )}
      </View>
      {status === 'fail' && atMs !== undefined && (
        <Button
          icon="play-circle"
          label={t(messages.showAt({time: clockText(atMs)}))}
          style={look.moment}
          onPress={() => navigator.push('Player', {itemId, timeMs: atMs})}
        />
      )}
    </View>
  );
};

const useLook = themedLook(colors => ({
  line: {gap: 8, paddingVertical: 12, paddingHorizontal: GUTTER},
  stripe: {backgroundColor: colors.stripe},
  facts: {gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  columns: {flex: 2.4},
  mark: {minWidth: 72},
  values: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4},
  label: {flex: 1},
  value: {flexGrow: 1, flexShrink: 1},
  moment: {alignSelf: 'flex-start'},
}));
