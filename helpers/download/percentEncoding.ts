import {bytesOfCode} from '../../media/bytes/bytes';

/** Encodes what a URL can't hold, and keeps the escapes that are there. */
export const escaped = (text: string) =>
  encodeURI(text).replace(/%25([\da-f]{2})/gi, '%$1');

/** The bytes of text that has one character or one escape for each. */
export const bytesOfEscaped = (text: string) =>
  bytesOfCode(
    text.replace(/%([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );
