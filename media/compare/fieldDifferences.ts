import type {Notation} from '../fields/Field';
import type {Report} from '../model/report';
import type {Words} from '../phrase';
import type {Row} from '../report/Row';
import {sectionsOf} from '../report/sections';

export interface FieldDifference {
  /** Such as "Video 1". The differences of a section come together. */
  section: Words;
  label: Words;
  /** The field's key; a tag or a chapter has none. */
  key?: string;
  /** Absent where that file lacks the field. */
  a?: Pick<Row, 'text' | 'value'>;
  b?: Pick<Row, 'text' | 'value'>;
}

const contentOf = (side: FieldDifference['a']) =>
  side && (side.value ?? String(side.text));

/** The fields, tags, chapters and attachments in which two files differ. */
export const fieldDifferences = (
  reports: {a: Report; b: Report},
  notation: Notation,
): FieldDifference[] => {
  const sections = new Map<string, Map<string, FieldDifference>>();
  for (const side of ['a', 'b'] as const) {
    for (const {title, rows} of sectionsOf(reports[side], notation)) {
      const pairs = sections.get(String(title)) ?? new Map();
      sections.set(String(title), pairs);
      for (const {field, label, text, value} of rows) {
        // A warning has no label, and two attachments can share theirs.
        let id = field?.key ?? `:${label || text}`;
        while (pairs.get(id)?.[side]) {
          id += '+';
        }
        const known = pairs.get(id) ?? {section: title, label, key: field?.key};
        pairs.set(id, {...known, [side]: {text, value}});
      }
    }
  }
  // Two amounts can differ and yet be written alike, as "12 Mb/s".
  const inFull = (side: FieldDifference['a']) =>
    typeof side?.value === 'number'
      ? {...side, text: `${side.text} (${notation.number(side.value, 0, 6)})`}
      : side;
  return [...sections.values()]
    .flatMap(pairs => [...pairs.values()])
    .filter(({a, b}) => contentOf(a) !== contentOf(b))
    .map(({a, b, ...rest}) =>
      String(a?.text) === String(b?.text)
        ? {...rest, a: inFull(a), b: inFull(b)}
        : {...rest, a, b},
    );
};
