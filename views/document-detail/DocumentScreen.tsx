import type {PropsWithChildren} from 'react';
import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';
import {useTranslate} from '../../helpers/useTranslate';
import {useNavigator} from '../../services/context';
import {messages} from './messages';

/** The frame of the detail screens of subtitles, archives and documents. */
export const DocumentScreen = ({
  item,
  report,
  children,
}: PropsWithChildren<Omit<ItemProps, 'uri'>>) => {
  const t = useTranslate();
  const navigator = useNavigator();
  return (
    <Screen
      title={item.displayName}
      actions={[
        {
          icon: 'export',
          label: t(messages.export()),
          pro: 'exports',
          onPress: () =>
            navigator.showSheet('Export', {itemId: item.id, report}),
        },
      ]}>
      {children}
    </Screen>
  );
};
