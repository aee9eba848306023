import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const MediaDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
