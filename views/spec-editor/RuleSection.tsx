import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FormGroup} from '../../components/forms/FormGroup';
import {useTranslate} from '../../helpers/useTranslate';
import {ruleField} from '../../media/delivery/ruleField';
import {MAX_RULES} from '../../media/delivery/specFile';
import {FieldDialog} from './FieldDialog';
import {addRule, messages} from './messages';
import {RuleRow} from './RuleRow';
import {sectionOf, type Section} from './sections';
import {emptyDraft, type RuleDraft} from './specForm';

interface Props {
  section: Section;
  /** Of the whole form. */
  drafts: RuleDraft[];
  wasSubmitted: boolean;
  onChange(drafts: RuleDraft[]): void;
}

export const RuleSection = ({
  section,
  drafts,
  wasSubmitted,
  onChange,
}: Props) => {
  const t = useTranslate();
  const [isAdding, setAdding] = useState(false);
  const replace = (old: RuleDraft, ...next: RuleDraft[]) =>
    onChange(drafts.flatMap(draft => (draft === old ? next : draft)));
  return (
    <FormGroup title={t(messages[section]())}>
      {drafts
        .filter(({field}) => sectionOf(ruleField(field)) === section)
        .map(draft => (
          <RuleRow
            key={draft.id}
            draft={draft}
            drafts={drafts}
            wasSubmitted={wasSubmitted}
            onChange={change => replace(draft, {...draft, ...change})}
            onRemove={() => replace(draft)}
          />
        ))}
      <Button
        icon="plus"
        label={t(addRule[section]())}
        disabled={drafts.length >= MAX_RULES}
        style={look.add}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <FieldDialog
          section={section}
          onClose={() => setAdding(false)}
          onChoose={key => onChange([...drafts, emptyDraft(key)])}
        />
      )}
    </FormGroup>
  );
};

const look = StyleSheet.create({add: {alignSelf: 'flex-start'}});
