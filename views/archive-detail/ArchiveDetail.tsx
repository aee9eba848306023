import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const ArchiveDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
