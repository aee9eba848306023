import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceDialog} from '../../components/forms/ChoiceDialog';
import {IconButton} from '../../components/IconButton';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTranslate} from '../../helpers/useTranslate';
import {operatorsOf} from '../../media/delivery/condition';
import type {Operator} from '../../media/delivery/DeliverySpec';
import {ruleLabel} from '../../media/delivery/ruleField';
import type {Field} from '../../media/fields/Field';
import {messages} from './messages';

interface Props {
  field: Field;
  op: Operator;
  onChange(op: Operator): void;
  onRemove(): void;
}

/** A rule's field, its operator, and the way to remove it. */
export const RuleHead = ({field, op, onChange, onRemove}: Props) => {
  const t = useTranslate();
  const [isChoosing, setChoosing] = useState(false);
  const label = ruleLabel(field);
  const options = operatorsOf(field).map(value => ({
    value,
    label: t(messages[value]()),
  }));
  return (
    <View style={look.head}>
      <Text style={look.name}>{t(label)}</Text>
      <View style={look.row}>
        {options.length > 1 && (
          <Touchable
            aria-label={t(messages.part({field: label, part: messages[op]()}))}
            style={[look.row, look.operator]}
            onPress={() => setChoosing(true)}>
            <Text variant="label" color="accent">
              {t(messages[op]())}
            </Text>
            <Icon name="down" size={12} color="accent" />
          </Touchable>
        )}
        <IconButton
          icon="delete"
          size={18}
          color="muted"
          label={t(messages.remove({field: label}))}
          onPress={onRemove}
        />
      </View>
      {isChoosing && (
        <ChoiceDialog
          label={t(label)}
          options={options}
          value={op}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
};

const look = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: {flexGrow: 1, flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  operator: {gap: 4, paddingHorizontal: 8},
});
