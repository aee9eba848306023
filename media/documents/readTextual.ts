import type {ByteSource} from '../bytes/ByteSource';
import type {ReportParts} from '../inspect/KindReader';
import type {JobOptions} from '../job';
import {readSubtitles} from '../subtitles/readSubtitles';
import {subtitleFormatOf} from '../subtitles/subtitleFormat';
import {decodeText} from './encoding';
import {readText} from './readText';
import {textLayoutOf} from './textLayout';
import {xmlRootOf} from './xmlRoot';

/** Tells subtitles and SVG from plain text, and reads whichever it is. */
export const readTextual = async (
  source: ByteSource,
  head: Uint8Array,
  options: JobOptions = {},
): Promise<ReportParts> => {
  // The formats' markers are ASCII, which all byte encodings share.
  const layout = textLayoutOf(head) ?? 'bytes';
  const start = decodeText(head, layout === 'bytes' ? 'utf-8' : layout, true);
  const format = subtitleFormatOf(start);
  if (format) {
    const subtitle = await readSubtitles(source, format, options);
    return {kind: 'subtitle', subtitle};
  }
  if (xmlRootOf(start)?.localName === 'svg') {
    const {readSvg} = await import('./readSvg');
    return {kind: 'svg', svg: await readSvg(source)};
  }
  return {kind: 'text', text: await readText(source, options)};
};
