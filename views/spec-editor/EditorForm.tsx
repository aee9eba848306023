import {useFormik} from 'formik';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FormGroup} from '../../components/forms/FormGroup';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextEntry} from '../../components/forms/TextEntry';
import {GUTTER} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import type {Spec} from '../../media/delivery/DeliverySpec';
import {readSpec} from '../../media/delivery/specFile';
import {useNavigator} from '../../services/context';
import {useStoreDispatch} from '../../store/hooks';
import {specSaved} from '../../store/specs';
import {showToast} from '../../store/toast';
import {DeleteDialog} from '../specs/DeleteDialog';
import {messages} from './messages';
import {RuleSection} from './RuleSection';
import {SECTIONS} from './sections';
import {draftsOf, rulesOf, specSchema, type SpecForm} from './specForm';

interface Props {
  start: Pick<Spec, 'name' | 'rules'>;
  /** The spec that Save replaces. */
  saved?: Spec;
}

export const EditorForm = ({start, saved}: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const [isDeleting, setDeleting] = useState(false);
  const [initialValues] = useState(() => ({
    name: start.name,
    rules: draftsOf(start.rules, notation),
  }));
  const form = useFormik<SpecForm>({
    initialValues,
    validationSchema: useMemo(() => specSchema(t), [t]),
    onSubmit: typed => {
      const {name, rules} = readSpec({...typed, rules: rulesOf(typed.rules)});
      dispatch(specSaved({...saved, name, rules}));
      navigator.back();
    },
  });
  const save = async () => {
    const {name, rules} = await form.validateForm();
    const problem = name ?? rules;
    if (typeof problem === 'string') {
      dispatch(showToast(messages.notSaved({problem})));
    }
    form.handleSubmit();
  };
  const wasSubmitted = form.submitCount > 0;

  return (
    <FormScreen
      title={t(saved ? messages.editTitle() : messages.newTitle())}
      isDirty={form.dirty}
      onSave={save}>
      <FormGroup title={t(messages.about())}>
        <TextEntry
          label={t(messages.name())}
          hint={t(messages.nameHint())}
          error={wasSubmitted ? form.errors.name : undefined}
          autoCapitalize="sentences"
          value={form.values.name}
          onChangeText={form.handleChange('name')}
        />
      </FormGroup>
      {SECTIONS.map(section => (
        <RuleSection
          key={section}
          section={section}
          drafts={form.values.rules}
          wasSubmitted={wasSubmitted}
          onChange={rules => form.setFieldValue('rules', rules)}
        />
      ))}
      {saved && (
        <Button
          kind="danger"
          icon="delete"
          label={t(messages.delete())}
          style={look.delete}
          onPress={() => setDeleting(true)}
        />
      )}
      {saved && isDeleting && (
        <DeleteDialog
          spec={saved}
          onDeleted={() => navigator.back()}
          onCancel={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
};

const look = StyleSheet.create({delete: {margin: GUTTER, marginTop: 24}});
