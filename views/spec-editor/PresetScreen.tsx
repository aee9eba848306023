import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {ValueTable} from '../../components/ValueTable';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {wantedWords} from '../../media/delivery/conditionWords';
import type {Spec, SpecRule} from '../../media/delivery/DeliverySpec';
import {ruleField, ruleLabel} from '../../media/delivery/ruleField';
import {messages as specMessages} from '../specs/messages';
import {RULE_SECTIONS} from '../specs/ruleSections';
import {SpecNotes} from '../specs/SpecNotes';
import {useDuplicate} from '../specs/useDuplicate';
import {messages} from './messages';

export const PresetScreen = ({preset}: {preset: Spec}) => {
  const t = useTranslate();
  const notation = useNotation();
  const duplicate = useDuplicate(preset);
  const lineOf = (rule: SpecRule) => {
    const field = ruleField(rule.field);
    return {
      label: t(ruleLabel(field)),
      value: t(wantedWords(field, rule, notation)),
    };
  };
  return (
    <Screen title={preset.name}>
      <Page>
        <Notice text={t(messages.preset())}>
          <Button
            kind="plain"
            label={t(specMessages.duplicate())}
            pro="checks"
            onPress={duplicate}
          />
        </Notice>
        {RULE_SECTIONS.map(({title, isAdvice}) => (
          <ValueTable
            key={title.id}
            title={t(title)}
            lines={preset.rules
              .filter(({advice = false}) => advice === isAdvice)
              .map(lineOf)}
          />
        ))}
        <SpecNotes spec={preset} />
      </Page>
    </Screen>
  );
};
