import {View} from 'react-native';
import {VerdictMark} from '../../components/delivery/VerdictMark';
import {IconLabel} from '../../components/IconLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {markOfResult} from '../../media/delivery/verdict';
import type {MediaItem} from '../../media/model/item';
import {whatChanged, type KeptCheck} from '../../store/checks';
import {useStored} from '../../store/hooks';
import {selectSpec} from '../../store/specs';
import {messages} from './messages';

interface Props {
  kept: KeptCheck;
  item: MediaItem;
  onPress(): void;
}

export const EarlierResult = ({kept, item, onPress}: Props) => {
  const t = useTranslate();
  const look = useLook();
  const notation = useNotation();
  const {result} = kept;
  const spec = useStored(state => selectSpec(state, result.specId));
  return (
    <Touchable onPress={onPress} style={look.row}>
      <View style={look.words}>
        <Text>{spec?.name ?? result.specName}</Text>
        <Text variant="small" color="muted">
          {t(messages.checkedAt({date: notation.date(result.ranAt)}))}
        </Text>
      </View>
      {whatChanged(kept, item, spec) ? (
        <IconLabel
          icon="history"
          color="caution"
          text={t(messages.outOfDate())}
        />
      ) : (
        <VerdictMark mark={markOfResult(result)} />
      )}
    </Touchable>
  );
};

const useLook = themedLook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2},
}));
