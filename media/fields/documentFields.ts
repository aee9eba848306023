import type {Field} from './Field';

export const documentFields: Field[] = [];
