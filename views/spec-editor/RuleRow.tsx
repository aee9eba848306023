import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Remark} from '../../components/forms/Labelled';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {wantedWords} from '../../media/delivery/conditionWords';
import {ruleField, ruleLabel} from '../../media/delivery/ruleField';
import {messages} from './messages';
import {RuleHead} from './RuleHead';
import {RuleValue} from './RuleValue';
import {isEmpty, readDraft, type RuleDraft} from './specForm';

const PARTS = ['value', 'max'] as const;
const MIN_VALUE_WIDTH = 130;

interface Props {
  draft: RuleDraft;
  drafts: RuleDraft[];
  wasSubmitted: boolean;
  onChange(change: Partial<RuleDraft>): void;
  onRemove(): void;
}

/** One rule, above a line that says how it was read. */
export const RuleRow = ({
  draft,
  drafts,
  wasSubmitted,
  onChange,
  onRemove,
}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const {fontScale} = useWindowDimensions();
  const [isTyping, setTyping] = useState(false);
  const {op, advice} = draft;
  const field = ruleField(draft.field);
  const {rule, problem} = readDraft(draft, drafts);
  const error = problem && (wasSubmitted || !isTyping) ? t(problem) : undefined;
  const wanted = rule && wantedWords(field, rule, notation);
  const reading = advice ? messages.recommended : messages.required;
  const adviceOnly = {field: ruleLabel(field), part: messages.adviceOnly()};

  return (
    <View>
      <RuleHead
        field={field}
        op={op}
        onChange={next => onChange({op: next})}
        onRemove={onRemove}
      />
      <View style={look.values}>
        {PARTS.slice(0, op === 'range' ? 2 : 1).map(part => (
          <View
            key={part}
            style={[look.fill, {flexBasis: MIN_VALUE_WIDTH * fontScale}]}>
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
      {!isEmpty(draft) && (
        <View style={look.footer}>
          <View style={look.fill}>
            <Remark error={error} hint={wanted && t(reading({wanted}))} />
          </View>
          <Touchable
            role="checkbox"
            aria-checked={advice}
            aria-label={t(messages.part(adviceOnly))}
            style={look.advice}
            onPress={() => onChange({advice: !advice})}>
            <Icon
              name={advice ? 'check-square' : 'border'}
              size={18}
              color={advice ? 'accent' : 'muted'}
            />
            <Text variant="small" color="muted">
              {t(adviceOnly.part)}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
};

const look = StyleSheet.create({
  values: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  fill: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: -8,
  },
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
});
