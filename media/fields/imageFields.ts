import type {Field} from './Field';

export const imageFields: Field[] = [];
