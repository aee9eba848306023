import {readArchive} from '../archive/readArchive';
import type {ByteSource} from '../bytes/ByteSource';
import type {Report} from '../model/report';
import {readSubtitles} from '../subtitles/readSubtitles';
import type {ReadOptions} from './encoding';
import {readText} from './readText';

/** Reads a file again in another encoding, as the same kind of file. */
export const readAgainIn = async (
  source: ByteSource,
  report: Report,
  options: ReadOptions,
): Promise<Report> => {
  if (report.subtitle) {
    const {format} = report.subtitle;
    return {...report, subtitle: await readSubtitles(source, format, options)};
  }
  return report.archive
    ? {...report, archive: await readArchive(source, options)}
    : {...report, text: await readText(source, options)};
};
