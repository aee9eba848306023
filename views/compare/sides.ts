import type {ItemProps} from '../../components/ItemScreen';

export const SIDES = ['a', 'b'] as const;

export type Side = (typeof SIDES)[number];

export type Files = Record<Side, ItemProps>;

export const otherSide = (side: Side): Side => (side === 'a' ? 'b' : 'a');
