import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const SvgDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
