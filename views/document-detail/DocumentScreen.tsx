import type {PropsWithChildren} from 'react';
import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';
import {useFileTools} from '../detail/useFileTools';

/** The frame of the detail screens of subtitles, archives and documents. */
export const DocumentScreen = ({
  item,
  report,
  children,
}: PropsWithChildren<Omit<ItemProps, 'uri'>>) => {
  const tools = useFileTools({item, report});
  return (
    <Screen title={item.displayName} actions={[tools.export]}>
      {children}
    </Screen>
  );
};
