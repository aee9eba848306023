import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Remark} from '../../components/forms/Labelled';
import {Select} from '../../components/forms/Select';
import {IconButton} from '../../components/IconButton';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {operatorsOf} from '../../media/delivery/condition';
import {wantedWords} from '../../media/delivery/conditionWords';
import {ruleField, ruleLabel} from '../../media/delivery/ruleField';
import {messages} from './messages';
import {RuleValue} from './RuleValue';
import {isEmpty, readDraft, type RuleDraft} from './specForm';

interface Props {
  draft: RuleDraft;
  drafts: RuleDraft[];
  wasSubmitted: boolean;
  onChange(change: Partial<RuleDraft>): void;
  onRemove(): void;
}

/** An operator and its value, above a line that says how they were read. */
export const RuleRow = ({
  draft,
  drafts,
  wasSubmitted,
  onChange,
  onRemove,
}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const [isTyping, setTyping] = useState(false);
  const {op, advice} = draft;
  const field = ruleField(draft.field);
  const label = ruleLabel(field);
  const {rule, problem} = readDraft(draft, drafts);
  const error = problem && (wasSubmitted || !isTyping) ? t(problem) : undefined;
  const wanted = rule && wantedWords(field, rule, notation);
  const parts =
    op === 'range' ? (['value', 'max'] as const) : (['value'] as const);

  return (
    <View>
      <View style={look.controls}>
        <View style={look.operator}>
          <Select
            label={t(label)}
            options={operatorsOf(field).map(value => ({
              value,
              label: t(messages[value]()),
            }))}
            value={op}
            onChange={next => onChange({op: next})}
          />
        </View>
        <View style={look.values}>
          {parts.map(part => (
            <View key={part} style={look.value}>
              <RuleValue
                draft={draft}
                part={part}
                isWrong={error !== undefined}
                onChange={text => onChange({[part]: text})}
                onTyping={setTyping}
              />
            </View>
          ))}
        </View>
      </View>
      {!isEmpty(draft) && (
        <View style={look.footer}>
          <View style={look.reading}>
            <Remark
              error={error}
              hint={
                wanted &&
                t(messages[advice ? 'recommended' : 'required']({wanted}))
              }
            />
          </View>
          <Touchable
            role="checkbox"
            aria-checked={advice}
            aria-label={t(
              messages.part({field: label, part: messages.adviceOnly()}),
            )}
            style={look.advice}
            onPress={() => onChange({advice: !advice})}>
            <Icon
              name={advice ? 'check-square' : 'border'}
              size={18}
              color={advice ? 'accent' : 'muted'}
            />
            <Text variant="small">{t(messages.adviceOnly())}</Text>
          </Touchable>
          <IconButton
            icon="delete"
            size={18}
            color="muted"
            label={t(messages.remove({field: label}))}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
};

const look = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  operator: {flex: 2},
  values: {flex: 3, flexDirection: 'row', gap: 8},
  value: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  reading: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
});
