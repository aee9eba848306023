import type {
  ArchiveMeta,
  Cue,
  CueFlag,
  SubtitleMeta,
  SvgMeta,
} from '../model/documents';
import type {Phrase} from '../phrase';
import {MAX_READING_SPEED, readingSpeedOf} from '../subtitles/cueFlags';
import {encodingEntry, fieldsOfPart, NONE} from './documentField';
import {messages} from './documentMessages';
import type {Field, FieldValue} from './Field';
import {pdfFields} from './pdfFields';

const extreme =
  (pick: typeof Math.max, measure: (cue: Cue) => number) =>
  ({cues}: SubtitleMeta) =>
    cues.length > 0
      ? cues.map(measure).reduce((a, b) => pick(a, b))
      : undefined;

const flagCount = (flag: CueFlag, label: Phrase) => ({
  label,
  type: 'number' as const,
  read: ({cues}: SubtitleMeta) =>
    cues.filter(cue => cue.flags?.includes(flag)).length,
});

const subtitleFields = fieldsOfPart('subtitle', {
  subtitleFormat: {label: messages.format(), read: ({format}) => format},
  subtitleEncoding: encodingEntry(subtitle => subtitle),
  cueCount: {
    label: messages.cueCount(),
    type: 'number',
    read: ({cues}) => cues.length,
  },
  firstCueStart: {
    label: messages.firstCueStart(),
    type: 'number',
    unit: 'milliseconds',
    read: extreme(Math.min, cue => cue.startMs),
  },
  lastCueEnd: {
    label: messages.lastCueEnd(),
    type: 'number',
    unit: 'milliseconds',
    read: extreme(Math.max, cue => cue.endMs),
  },
  peakReadingSpeed: {
    label: messages.peakReadingSpeed(),
    type: 'number',
    read: extreme(Math.max, cue => Math.ceil(readingSpeedOf(cue) * 100) / 100),
    format: (value, notation) =>
      messages.readingSpeed({speed: notation.number(Number(value), 0, 2)}),
  },
  fastCues: {
    ...flagCount('tooFast', messages.fastCues()),
    note: () => messages.fastCuesNote({speed: MAX_READING_SPEED}),
  },
  overlappingCues: flagCount('overlap', messages.overlappingCues()),
  zeroLengthCues: flagCount('zeroLength', messages.zeroLengthCues()),
  reversedCues: flagCount('reversed', messages.reversedCues()),
  malformedCues: {
    label: messages.malformedCues(),
    type: 'number',
    read: ({faults}) => faults.length,
  },
});

const archiveFields = fieldsOfPart('archive', {
  entryCount: {
    label: messages.entryCount(),
    type: 'number',
    read: ({entries}) => entries.length,
  },
  archivePageCount: {
    label: messages.archivePageCount(),
    type: 'number',
    read: ({pages}) => pages.length || undefined,
  },
  compressedBytes: {
    label: messages.compressedBytes(),
    type: 'number',
    unit: 'bytes',
    read: archive => archive.compressedBytes,
  },
  uncompressedBytes: {
    label: messages.uncompressedBytes(),
    type: 'number',
    unit: 'bytes',
    read: archive => archive.sizeBytes,
  },
  compressionMethods: {
    label: messages.compressionMethods(),
    read: ({entries}) =>
      [...new Set(entries.map(({method}) => method))].sort().join(', ') ||
      undefined,
  },
  encryptedEntries: {
    label: messages.encryptedEntries(),
    type: 'number',
    read: ({entries}) => entries.filter(entry => entry.encrypted).length,
  },
  nameEncoding: encodingEntry(
    (archive: ArchiveMeta) => archive.legacyNames,
    messages.nameEncoding(),
  ),
  archiveComment: {
    label: messages.archiveComment(),
    read: ({comment}) => comment,
  },
});

const textFields = fieldsOfPart('text', {
  textEncoding: encodingEntry(text => text),
  lineEndings: {
    label: messages.lineEndings(),
    read: ({lineEndings}) => lineEndings && (lineEndings.join(', ') || NONE),
    format: value => {
      const endings = String(value);
      if (endings.includes(',')) {
        return messages.mixedEndings({endings});
      }
      return endings === NONE ? messages.none() : endings;
    },
  },
  lineCount: {
    label: messages.lineCount(),
    type: 'number',
    read: text => text.lineCount,
  },
});

const svgAttribute = (name: 'viewBox' | 'width' | 'height', label: Phrase) => ({
  label,
  read: (svg: SvgMeta) => svg[name] ?? NONE,
  format: (value: FieldValue) =>
    value === NONE ? messages.notSet() : String(value),
});

const svgFields = fieldsOfPart('svg', {
  viewBox: svgAttribute('viewBox', messages.viewBox()),
  svgWidth: svgAttribute('width', messages.svgWidth()),
  svgHeight: svgAttribute('height', messages.svgHeight()),
  svgEncoding: encodingEntry(svg => svg),
});

export const documentFields: Field[] = [
  ...subtitleFields,
  ...archiveFields,
  ...textFields,
  ...pdfFields,
  ...svgFields,
];
