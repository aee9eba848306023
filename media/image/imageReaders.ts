import type {KindReader} from '../inspect/KindReader';
import {isImage, readStructure} from './formats';
import {imageMetaOf} from './imageMeta';

export const imageReaders: KindReader[] = [
  {
    recognises: isImage,
    read: async (file, {itemId, ...options}) => ({
      kind: 'image',
      image: {
        itemId,
        ...(await imageMetaOf(await readStructure(file, options))),
      },
    }),
  },
];
