import type {Surplus} from './Findings';
import type {StripResult} from './stripPhoto';

/** The tags that are gone, and the parts that are gone and had no tags to list. */
export const removedFrom = ({before, after}: StripResult) => {
  const {image} = before;
  const isListedAsTags = ({kind}: Surplus) =>
    (kind === 'exif' ||
      kind === 'xmp' ||
      kind === 'iptc' ||
      kind === 'comments') &&
    Object.keys(image[kind]).length > 0;
  const xmp = Object.entries(image.xmp).filter(
    ([name]) => !(name in after.image.xmp),
  );
  return {
    image: {...image, xmp: Object.fromEntries(xmp)},
    parts: before.surplus.filter(part => !isListedAsTags(part)),
  };
};
