import type {KindReader} from '../inspect/KindReader';

export const imageReaders: KindReader[] = [];
