import {
  LOUDNESS_GATE_LUFS,
  type Measured,
  type Measurement,
  type Stretch,
} from '../model/measured';
import type {Field, FieldValue, Unit} from './Field';
import {messages} from './measuredMessages';
import {amountText} from './units';

interface MeasuredField extends Field {
  measurement: Measurement;
  /** The time in the file that the value comes from. */
  moment?(measured: Measured): number | undefined;
}

const field = (
  key: keyof typeof messages,
  measurement: Measurement,
  unit: Unit | undefined,
  value: (measured: Measured) => FieldValue | undefined,
  moment?: MeasuredField['moment'],
): MeasuredField => ({
  key,
  group: 'measured',
  label: messages[key](),
  type: 'number',
  unit,
  pro: true,
  read: ({report}) => report.measured && value(report.measured),
  note: ({report}) => report.measured?.notes?.[measurement],
  measurement,
  moment,
});

const lengthOf = ({startMs, endMs}: Stretch) => Math.round(endMs - startMs);

const longest = (stretches: Stretch[] = []) =>
  [...stretches].sort((a, b) => lengthOf(b) - lengthOf(a)).at(0);

const stretchField = (
  key: keyof typeof messages,
  measurement: Measurement,
  list: 'blackStretches' | 'frozenStretches' | 'silentStretches',
) =>
  field(
    key,
    measurement,
    'milliseconds',
    m => m[list] && Math.max(0, ...m[list].map(lengthOf)),
    m => longest(m[list])?.startMs,
  );

// prettier-ignore
const TABLE: MeasuredField[] = [
  {
    // Silence has no loudness, yet it must fail a rule that asks for some.
    ...field('loudnessLufs', 'loudness', 'lufs', m => (m.isSilent ? LOUDNESS_GATE_LUFS : m.loudnessLufs)),
    format: (value, notation) => {
      const text = amountText(Number(value), 'lufs', notation);
      return value === LOUDNESS_GATE_LUFS ? messages.belowGate({gate: text}) : text;
    },
  },
  field('truePeakDbtp', 'truePeak', 'dbtp', m => m.truePeakDbtp, m => m.truePeakAtMs),
  field('loudnessRangeLu', 'loudness', 'lu', m => m.loudnessRangeLu),
  field('maxShortTermLufs', 'loudness', 'lufs', m => m.maxShortTermLufs, m => m.maxShortTermAtMs),
  stretchField('longestSilenceMs', 'silence', 'silentStretches'),
  field('illegalLevelsPercent', 'levels', 'percent', m => m.illegalLevelsPercent, m => m.illegalLevelsAtMs),
  stretchField('longestBlackMs', 'black', 'blackStretches'),
  stretchField('longestFreezeMs', 'frozen', 'frozenStretches'),
  field('measuredMaxCLL', 'light', 'nits', m => m.maxCLL, m => m.maxCLLAtMs),
  field('measuredMaxFALL', 'light', 'nits', m => m.maxFALL, m => m.maxFALLAtMs),
  field('longestGopMs', 'packets', 'milliseconds', m => m.longestGopMs, m => m.longestGopAtMs),
  field('longestGopFrames', 'packets', undefined, m => m.longestGopFrames, m => m.longestGopAtMs),
  field('averageBitrate', 'packets', 'bitsPerSecond', m => m.averageBitrate),
  field('peakBitrate', 'packets', 'bitsPerSecond', m => m.peakBitrate, m => m.peakBitrateAtMs),
  {
    ...field('constantFrameRate', 'packets', undefined, m => m.constantFrameRate, m => m.frameRateChangeAtMs),
    type: 'boolean',
  },
  field('decodeErrors', 'errors', undefined, m => m.decodeErrors, m => m.decodeErrorAtMs),
];

export const measuredFields: Field[] = TABLE;

const byKey = new Map(TABLE.map(entry => [entry.key, entry]));

/** What must run before a field has a value; nothing for a header's field. */
export const measurementOf = (key: string) => byKey.get(key)?.measurement;

export const momentOf = (key: string, measured: Measured | undefined) =>
  measured && byKey.get(key)?.moment?.(measured);
