import {StyleSheet} from 'react-native';
import {GUTTER} from '../helpers/theme';
import {useTranslate} from '../helpers/useTranslate';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Dialog} from './Dialog';
import {messages} from './messages';
import {Text} from './Text';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The question before something is lost. */
export const ConfirmDialog = ({
  title,
  text,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) => {
  const t = useTranslate();
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text color="muted" style={look.text}>
        {text}
      </Text>
      <ButtonRow style={look.buttons}>
        <Button label={t(messages.cancel())} onPress={onCancel} />
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
};

const look = StyleSheet.create({
  text: {paddingHorizontal: GUTTER},
  buttons: {justifyContent: 'flex-end', padding: GUTTER},
});
