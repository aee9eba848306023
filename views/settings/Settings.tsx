import {useFormik} from 'formik';
import {object, string} from 'yup';
import {FormGroup} from '../../components/forms/FormGroup';
import {FormScreen} from '../../components/forms/FormScreen';
import {Labelled} from '../../components/forms/Labelled';
import {Segments} from '../../components/forms/Segments';
import {messages as scopeMessages} from '../../components/scopes/messages';
import {titles} from '../../components/titleMessages';
import {useTranslate} from '../../helpers/useTranslate';
import {SCOPE_KINDS} from '../../media/scopes/Scopes';
import {useNavigator} from '../../services/context';
import {useStoreDispatch, useStored} from '../../store/hooks';
import {selectSettings, settingsSaved, THEMES} from '../../store/settings';
import {showToast} from '../../store/toast';
import {CacheStatus} from './CacheStatus';
import {messages} from './messages';
import {PurchaseStatus} from './PurchaseStatus';

const validationSchema = object({
  theme: string().oneOf(THEMES).required(),
  defaultScope: string().oneOf(SCOPE_KINDS).required(),
});

export const Settings = () => {
  const t = useTranslate();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const form = useFormik({
    initialValues: useStored(selectSettings),
    validationSchema,
    onSubmit: settings => {
      dispatch(settingsSaved(settings));
      dispatch(showToast(messages.saved()));
      navigator.back();
    },
  });
  return (
    <FormScreen
      title={t(titles.settings())}
      isDirty={form.dirty}
      onSave={form.submitForm}>
      <FormGroup title={t(messages.display())}>
        <Labelled label={t(messages.theme())}>
          <Segments
            label={t(messages.theme())}
            options={THEMES.map(value => ({
              value,
              label: t(messages[value]()),
            }))}
            value={form.values.theme}
            onChange={theme => form.setFieldValue('theme', theme)}
          />
        </Labelled>
        <Labelled
          label={t(messages.defaultScope())}
          hint={t(messages.defaultScopeHint())}>
          <Segments
            label={t(messages.defaultScope())}
            options={SCOPE_KINDS.map(value => ({
              value,
              label: t(scopeMessages[value]()),
            }))}
            value={form.values.defaultScope}
            onChange={scope => form.setFieldValue('defaultScope', scope)}
          />
        </Labelled>
      </FormGroup>
      <FormGroup title={t(messages.purchase())}>
        <PurchaseStatus />
      </FormGroup>
      <FormGroup title={t(messages.storage())}>
        <CacheStatus />
      </FormGroup>
    </FormScreen>
  );
};
