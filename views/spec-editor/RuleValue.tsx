import {Select} from '../../components/forms/Select';
import {TextEntry} from '../../components/forms/TextEntry';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {exampleOf} from '../../media/delivery/readCondition';
import {ruleField, ruleLabel} from '../../media/delivery/ruleField';
import {choicesOf} from '../../media/delivery/typedName';
import type {FieldValue} from '../../media/fields/Field';
import {valueText} from '../../media/fields/table';
import {messages} from './messages';
import {readDraft, type RuleDraft} from './specForm';

const LABELS = {
  eq: messages.value,
  in: messages.values,
  min: messages.minimum,
  max: messages.maximum,
  range: messages.minimum,
};

interface Props {
  draft: RuleDraft;
  part: 'value' | 'max';
  isWrong: boolean;
  onChange(text: string): void;
  onTyping(isTyping: boolean): void;
}

/** A list where a field has few values, and else text, since units are typed. */
export const RuleValue = ({
  draft,
  part,
  isWrong,
  onChange,
  onTyping,
}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const field = ruleField(draft.field);
  const label = LABELS[part === 'max' ? 'max' : draft.op]();
  const names = {
    label: draft.op === 'range' ? t(label) : undefined,
    accessibilityLabel: t(
      messages.part({field: ruleLabel(field), part: label}),
    ),
  };
  const example = exampleOf(field);
  const choices = draft.op === 'eq' ? choicesOf(field) : undefined;
  return choices ? (
    <Select<FieldValue>
      {...names}
      options={[
        {value: '', label: t(messages.any())},
        ...choices.map(value => ({
          value,
          label: t(valueText(field, value, notation)),
        })),
      ]}
      value={choices.find(c => c === readDraft(draft).rule?.value) ?? ''}
      onChange={value => onChange(String(value))}
    />
  ) : (
    <TextEntry
      {...names}
      isWrong={isWrong}
      placeholder={t(
        example && draft.op !== 'range'
          ? messages.anyOr({example})
          : messages.any(),
      )}
      value={draft[part]}
      onChangeText={onChange}
      onFocus={() => onTyping(true)}
      onBlur={() => onTyping(false)}
    />
  );
};
