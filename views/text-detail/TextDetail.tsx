import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const TextDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
