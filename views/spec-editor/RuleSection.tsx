import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Heading} from '../../components/Heading';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {ruleField} from '../../media/delivery/ruleField';
import {MAX_RULES} from '../../media/delivery/specFile';
import {FieldDialog} from './FieldDialog';
import {addRule, messages} from './messages';
import {RuleRow} from './RuleRow';
import {sectionOf, type RuleTopic} from './sections';
import {emptyDraft, type RuleDraft} from './specForm';

interface Props {
  section: RuleTopic;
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
  const look = useLook();
  const [isAdding, setAdding] = useState(false);
  const replace = (old: RuleDraft, ...next: RuleDraft[]) =>
    onChange(drafts.flatMap(draft => (draft === old ? next : draft)));
  return (
    <View>
      <Heading title={t(messages[section]())} />
      {drafts
        .filter(({field}) => sectionOf(ruleField(field)) === section)
        .map((draft, index) => (
          <View
            key={draft.id}
            style={[look.rule, index % 2 === 0 && look.stripe]}>
            <RuleRow
              draft={draft}
              drafts={drafts}
              wasSubmitted={wasSubmitted}
              onChange={change => replace(draft, {...draft, ...change})}
              onRemove={() => replace(draft)}
            />
          </View>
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
    </View>
  );
};

const useLook = themedLook(colors => ({
  rule: {paddingHorizontal: GUTTER, paddingBottom: 12},
  stripe: {backgroundColor: colors.stripe},
  add: {alignSelf: 'flex-start', marginHorizontal: GUTTER, marginVertical: 12},
}));
