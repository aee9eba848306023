import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {ConfirmDialog} from '../ConfirmDialog';
import {messages} from '../messages';
import {Page} from '../Page';
import {Screen} from '../Screen';

interface Props {
  title: string;
  isDirty: boolean;
  onSave(): void;
}

/** A form with Cancel and Save in the top bar. It asks before edits are lost. */
export const FormScreen = ({
  title,
  isDirty,
  onSave,
  children,
}: PropsWithChildren<Props>) => {
  const t = useTranslate();
  const navigator = useNavigator();
  const [isAsking, setAsking] = useState(false);
  useEffect(
    () =>
      isDirty ? navigator.interceptBack(() => setAsking(true)) : undefined,
    [isDirty, navigator],
  );
  const leave = () => {
    setAsking(false);
    navigator.back();
  };
  return (
    <Screen
      title={title}
      leading={{
        label: t(messages.cancel()),
        onPress: isDirty ? () => setAsking(true) : leave,
      }}
      actions={[{label: t(messages.save()), onPress: onSave}]}>
      <Page>{children}</Page>
      {isAsking && (
        <ConfirmDialog
          title={t(messages.discardTitle())}
          text={t(messages.discardText())}
          confirmLabel={t(messages.discard())}
          onConfirm={leave}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};
