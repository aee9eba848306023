import {readBoxes} from '../bytes/boxes';
import {codeAt} from '../bytes/bytes';
import type {OpenFile} from '../core/Core';
import {CoreFailure} from '../core/CoreFailure';
import type {HeaderFacts} from '../core/probeOperations';
import {Failure} from '../failure';
import type {JobOptions} from '../job';
import {isAttachment} from './extras';
import {messages} from './messages';

/** Below this score, FFmpeg finds a format in almost any bytes. */
const LIKELY_SCORE = 24;
const SURE_SCORE = 75;
/** Demuxers that read one still picture, or draw text as one. */
const STILL_PICTURE = /_pipe$|^ico$/;
const DRAWN_TEXT = /^(tty|bin|idf|xbin|adf)$/;

const SIGNATURES: [name: string, start: RegExp][] = [
  ['MP4 or MOV', /^[^]{4}(ftyp|moov|mdat|wide|styp|moof)/],
  ['Matroska', /^.\x45\xdf\xa3/],
  ['WAV', /^(RIFF|RF64|BW64)[^]{4}WAVE/],
  ['AVI', /^RIFF[^]{4}AVI /],
  ['AIFF', /^FORM[^]{4}AIF/],
  ['CAF', /^caff/],
  ['ASF', /^0&\xb2u/],
  ['FLV', /^FLV/],
  ['MXF', /^..\+4/],
  ['Ogg', /^OggS/],
  ['FLAC', /^fLaC/],
  ['MP3', /^(ID3|\xff[\xe2-\xfd])/],
];

const formatByStart = (head: Uint8Array) =>
  SIGNATURES.find(([, start]) => start.test(codeAt(head, 0, 12)))?.[0];

const whyUnreadable = async (file: OpenFile, head: Uint8Array) => {
  const format = formatByStart(head);
  if (format === SIGNATURES[0][0]) {
    const types = (await readBoxes(file)).map(({type}) => type);
    if (!types.includes('moov')) {
      return types.includes('moof')
        ? messages.loneSegment()
        : messages.noIndex();
    }
  }
  if (format) {
    return messages.damagedHeaders({format});
  }
  if (head.length === 0) {
    return messages.empty();
  }
  return head.some(Boolean) ? messages.unknownFormat() : messages.zeros();
};

const isBelievable = (
  {format, probeScore, streams, programs}: HeaderFacts,
  head: Uint8Array,
) => {
  const hasReadableStream = streams.some(
    ({bitstream, container}) => bitstream ?? container.storedBits,
  );
  return (
    !DRAWN_TEXT.test(format) &&
    // FFmpeg would find the media inside a tar archive.
    codeAt(head, 257, 5) !== 'ustar' &&
    !streams.every(isAttachment) &&
    (probeScore >= SURE_SCORE ||
      // A programme's table has a checksum.
      programs.length > 0 ||
      (hasReadableStream &&
        (probeScore >= LIKELY_SCORE || formatByStart(head))))
  );
};

/** Rejects with a `Failure` that says why the file is not video or audio. */
export const readHeaders = async (
  file: OpenFile,
  head: Uint8Array,
  {signal}: JobOptions,
) => {
  try {
    const reply = await file.run('headers', {}, {signal});
    const {format, probeScore} = reply.result;
    const picture =
      STILL_PICTURE.test(format) && format.replace('_pipe', '').toUpperCase();
    if (picture && probeScore >= LIKELY_SCORE) {
      throw new Failure(messages.otherPicture({format: picture}));
    }
    if (!picture && isBelievable(reply.result, head)) {
      return reply;
    }
  } catch (error) {
    // A size that is nonsense makes FFmpeg ask for more memory than there is.
    if (!(
      error instanceof CoreFailure && /invalid|tooLarge/.test(error.code)
    )) {
      throw error;
    }
  }
  throw new Failure(await whyUnreadable(file, head));
};
