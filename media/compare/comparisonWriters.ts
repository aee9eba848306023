import {PLAIN} from '../fields/notation';
import {rounded} from '../inspect/known';
import type {Report} from '../model/report';
import type {Phrase, Words} from '../phrase';
import {printable} from '../printable';
import {csvHeader, csvRow} from '../report/csv';
import {jsonText, type Format} from '../report/Writer';
import type {ChangedStretch, Score} from './Comparison';
import type {FieldDifference} from './fieldDifferences';
import {messages} from './messages';

/** The score is absent when a file's colours can't be read. */
export interface Outcome extends Partial<Score> {
  a: Report['item'];
  b: Report['item'];
  notes: Phrase[];
  comparedFrames?: number;
  changes?: ChangedStretch[];
  differences: FieldDifference[];
}

const LABEL_WIDTH = 24;

/** JSON has no infinity, and a script would take null for a low score. */
const psnrValue = (psnr?: number) =>
  psnr === Infinity ? 'Infinity' : rounded(psnr, 4);

const valueOf = (side: FieldDifference['a']) => side?.value ?? side?.text;

const spanOf = (change: ChangedStretch) =>
  `${change.startTimecode} - ${change.endTimecode}`;

const asJson = (outcome: Outcome) =>
  `${jsonText({
    ...outcome,
    psnr: psnrValue(outcome.psnr),
    ssim: rounded(outcome.ssim, 6),
    differences: outcome.differences.map(({section, label, key, a, b}) => ({
      section,
      field: key ?? label,
      a: valueOf(a),
      b: valueOf(b),
    })),
  })}\n`;

const asCsv = ({psnr, ssim, notes, changes = [], differences}: Outcome) =>
  csvHeader(['section', 'field', 'value', 'a', 'b']) +
  [
    [messages.scores(), 'psnr', psnrValue(psnr)],
    [messages.scores(), 'ssim', rounded(ssim, 6)],
    ...notes.map(note => [messages.notes(), '', note]),
    ...changes.map(change => [
      messages.changes(),
      spanOf(change),
      psnrValue(change.lowestPsnr),
    ]),
  ]
    .map(cells => csvRow([...cells, '', '']))
    .join('') +
  differences
    .map(({section, label, key, a, b}) =>
      csvRow([section, key ?? label, '', valueOf(a), valueOf(b)]),
    )
    .join('');

const asText = (outcome: Outcome) => {
  const {
    psnr,
    ssim,
    comparedFrames,
    notes,
    changes = [],
    differences,
  } = outcome;
  const decibels = (value: number) => ({value: PLAIN.number(value, 2)});
  const rows: [section: Words, label: Words, text?: Words | number][] = [
    [
      messages.scores(),
      messages.psnr(),
      psnr === Infinity
        ? messages.identical()
        : psnr && messages.decibels(decibels(psnr)),
    ],
    [messages.scores(), messages.ssim(), ssim && PLAIN.number(ssim, 6)],
    [messages.scores(), messages.comparedFrames(), comparedFrames],
  ];
  notes.forEach(note => rows.push([messages.notes(), '', note]));
  for (const change of changes) {
    const {lowestPsnr} = change;
    const text =
      lowestPsnr === undefined
        ? messages.unscored()
        : messages.lowest(decibels(lowestPsnr));
    rows.push([messages.changes(), spanOf(change), text]);
  }
  for (const {section, label, a, b} of differences) {
    const texts = [a, b].map(side => side?.text ?? messages.absent());
    rows.push([section, label, texts.join('  →  ')]);
  }
  const lines = rows
    .filter(([, , text]) => text !== undefined)
    .flatMap(([section, label, text], i, all) => [
      ...(String(section) === String(all[i - 1]?.[0])
        ? []
        : ['', `${section}`]),
      `  ${label && `${label}  `.padEnd(LABEL_WIDTH)}${text}`,
    ]);
  return [`A: ${outcome.a.path}`, `B: ${outcome.b.path}`, ...lines, '']
    .map(printable)
    .join('\n');
};

export const COMPARISON_WRITERS: Record<Format, (outcome: Outcome) => string> =
  {
    text: asText,
    json: asJson,
    csv: asCsv,
  };
