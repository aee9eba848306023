import type {ImageMeta} from '../model/image';
import type {ImageStructure} from './ImageStructure';
import {messages} from './messages';
import {statedColor} from './statedColor';
import {readTags} from './tags/readTags';

export type ImageFacts = Omit<ImageMeta, 'itemId'>;

export const imageMetaOf = async (
  structure: Omit<ImageStructure, 'layers'>,
): Promise<ImageFacts> => {
  const {orientation, isDamaged, ...tags} = await readTags(structure);
  const isPartial = isDamaged || structure.hasUnreadMetadata;
  return {
    ...structure.traits,
    orientation: structure.traits.orientation ?? orientation,
    ...statedColor(structure, tags.exif),
    ...tags,
    warnings: isPartial ? [messages.unreadMetadata()] : undefined,
  };
};
