import {safeFileName} from '../../media/fileName';
import {fileTypeOf} from '../../media/image/fileTypes';

const TYPED_EXTENSION = /\.(jpe?g|png|hei[cf]|avif|webp|tiff?|gif)$/i;

/** Several copies are numbered. Each gets the extension of what it really is. */
export const copyNames = (name: string, formats: string[]) => {
  const stem = safeFileName(name.trim().replace(TYPED_EXTENSION, ''));
  return formats.map(
    (format, index) =>
      `${stem}${formats.length > 1 ? `-${index + 1}` : ''}${fileTypeOf(format).extension}`,
  );
};
