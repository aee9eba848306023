import type {ItemProps} from '../../components/ItemScreen';
import {Screen} from '../../components/Screen';

export const SubtitleDetail = ({item}: ItemProps) => (
  <Screen title={item.displayName} />
);
