import type {Field} from './Field';

export const measuredFields: Field[] = [];
