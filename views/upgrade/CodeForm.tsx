import {useFormik} from 'formik';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {TextEntry} from '../../components/forms/TextEntry';
import {useTranslate} from '../../helpers/useTranslate';
import {messages} from './messages';

interface Props {
  wasRefused: boolean;
  disabled: boolean;
  onRedeem(code: string): Promise<void>;
}

export const CodeForm = ({wasRefused, disabled, onRedeem}: Props) => {
  const t = useTranslate();
  const form = useFormik({
    initialValues: {code: ''},
    validationSchema: object({
      code: string().trim().required(t(messages.noCode())),
    }),
    validateOnChange: false,
    onSubmit: ({code}) => onRedeem(code.trim()),
  });
  const refusal = wasRefused ? t(messages.codeRefused()) : undefined;
  return (
    <>
      <TextEntry
        autoFocus
        autoCapitalize="characters"
        returnKeyType="done"
        label={t(messages.code())}
        hint={t(messages.codeHint())}
        error={form.errors.code ?? refusal}
        value={form.values.code}
        onChangeText={form.handleChange('code')}
        onSubmitEditing={disabled ? undefined : form.submitForm}
      />
      <Button
        label={t(messages.redeem())}
        disabled={disabled}
        onPress={form.submitForm}
      />
    </>
  );
};
