import {useFormik} from 'formik';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {TextEntry} from '../../components/forms/TextEntry';
import {messages as common} from '../../components/messages';
import {Page} from '../../components/Page';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {titles} from '../../components/titleMessages';
import {parseAddress} from '../../helpers/download/address';
import {GUTTER} from '../../helpers/theme';
import {useJob} from '../../helpers/useJob';
import {useTranslate} from '../../helpers/useTranslate';
import {reasonOf} from '../../media/failure';
import {useNavigator} from '../../services/context';
import {useStoreDispatch} from '../../store/hooks';
import {DownloadProgress, type Amounts} from './DownloadProgress';
import {importUrl} from './importUrl';
import {messages} from './messages';

export const OpenUrl = () => {
  const t = useTranslate();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const job = useJob();
  const [amounts, setAmounts] = useState<Amounts>({});

  const form = useFormik({
    initialValues: {url: ''},
    validateOnChange: false,
    validate: ({url}) => {
      try {
        parseAddress(url);
        return {};
      } catch (error) {
        return {url: t(reasonOf(error))};
      }
    },
    onSubmit: async ({url}) => {
      setAmounts({});
      const itemId = await job.start(({signal}) =>
        dispatch(
          importUrl(url, {
            signal,
            onProgress: (received, total) => setAmounts({received, total}),
          }),
        ),
      );
      if (itemId !== undefined) {
        navigator.showFromLibrary('Detail', {itemId});
      }
    },
  });

  return (
    <Screen title={t(titles.openUrl())}>
      <Page contentContainerStyle={look.form}>
        <TextEntry
          autoFocus
          inputMode="url"
          returnKeyType="go"
          label={t(messages.url())}
          placeholder={t(messages.example())}
          hint={t(messages.hint())}
          error={form.errors.url ?? (job.failure && t(job.failure))}
          readOnly={job.isRunning}
          value={form.values.url}
          onChangeText={form.handleChange('url')}
          onSubmitEditing={job.isRunning ? undefined : form.submitForm}
        />
        {job.isRunning && <DownloadProgress {...amounts} />}
        {job.isRunning ? (
          <Button label={t(common.cancel())} onPress={job.cancel} />
        ) : (
          <Button
            kind="primary"
            icon="download"
            label={t(messages.download())}
            onPress={form.submitForm}
          />
        )}
        <Text variant="small" color="muted">
          {t(messages.whereItGoes())}
        </Text>
      </Page>
    </Screen>
  );
};

const look = StyleSheet.create({form: {gap: GUTTER, padding: GUTTER}});
