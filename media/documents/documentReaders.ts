import type {KindReader} from '../inspect/KindReader';

export const documentReaders: KindReader[] = [];
