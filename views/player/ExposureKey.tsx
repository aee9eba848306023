import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {exposureKey, type ExposureBand} from '../../media/color/falseColor';
import {amountText} from '../../media/fields/units';
import {messages} from './messages';

/** What each false colour stands for. */
export const ExposureKey = ({transfer}: {transfer: string}) => {
  const t = useTranslate();
  const notation = useNotation();
  const {unit, bands} = exposureKey(transfer);
  const rangeOf = ({from, to}: ExposureBand) => {
    if (to === undefined) {
      return messages.above({from: amountText(from ?? 0, unit, notation)});
    }
    const end = {to: amountText(to, unit, notation)};
    return from === undefined
      ? messages.below(end)
      : messages.between({...end, from: notation.number(from, 0, 2)});
  };
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t(messages.exposureKey())}
        contentContainerStyle={look.row}>
        {bands.map(band => (
          <View
            key={band.color}
            accessible
            style={[look.band, {borderColor: band.color}]}>
            <Text variant="caption">{t(band.label)}</Text>
            <Text variant="caption" color="muted">
              {t(rangeOf(band))}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const look = StyleSheet.create({
  row: {flexGrow: 1, gap: 2, paddingTop: 8, paddingHorizontal: GUTTER},
  band: {flexGrow: 1, paddingTop: 2, paddingRight: 10, borderTopWidth: 6},
});
