import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const ImageDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
