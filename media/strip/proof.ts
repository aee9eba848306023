import type {ByteSource} from '../bytes/ByteSource';
import type {FilePart, OpenFile} from '../core/Core';
import {Failure} from '../failure';
import type {ImageFacts} from '../image/imageMeta';
import {turnedSize, turnOf} from '../image/orientation';
import {isGainMapTag} from './gainMapNumbers';
import {messages} from './messages';
import {survey, type Contents, type SurveyOptions} from './survey';

const isMadeOf = async (file: ByteSource, parts: FilePart[]) => {
  let offset = 0;
  for (const part of parts) {
    if (ArrayBuffer.isView(part)) {
      const found = await file.read(offset, part.length);
      if (part.some((byte, index) => byte !== found[index])) {
        return false;
      }
    } else if (part.offset !== offset) {
      return false;
    }
    offset += part.length;
  }
  return offset === file.sizeBytes;
};

const hasMetadata = ({image, needed}: Contents) =>
  [image.exif, image.iptc, image.comments].some(
    tags => Object.keys(tags).length > 0,
  ) ||
  Object.keys(image.xmp).some(
    name => !needed.includes('gainMap') || !isGainMapTag(name),
  ) ||
  image.hasEmbeddedVideo ||
  image.hasContentCredentials ||
  image.warnings !== undefined;

const shapeOf = (image: ImageFacts) => {
  const {width, height} = turnedSize(image, turnOf(image.orientation));
  return [width, height, image.frameCount, image.pageCount].join();
};

/**
 * Reads a written copy as a stranger's file, and gives what it holds. The tag
 * readers must find nothing, and cleaning it again must change not one byte.
 */
export const proveClean = async (
  copy: OpenFile,
  original: ImageFacts,
  options: SurveyOptions,
) => {
  const {contents, parts, file} = await survey(copy, options);
  if (
    hasMetadata(contents) ||
    contents.surplus.length > 0 ||
    !(await isMadeOf(file, parts))
  ) {
    throw new Failure(messages.notClean());
  }
  if (shapeOf(contents.image) !== shapeOf(original)) {
    throw new Failure(messages.notTheSame());
  }
  return contents;
};
