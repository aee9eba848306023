import {PRESETS} from '../../media/delivery/presets';
import type {Notation} from '../../media/fields/Field';
import {PLAIN} from '../../media/fields/notation';
import {draftsOf, emptyDraft, rulesOf} from './specForm';

const notationOf = (locale: string): Notation => ({
  ...PLAIN,
  number: (value, _, maximumFractionDigits) =>
    value.toLocaleString(locale, {maximumFractionDigits}),
});

test.each(['en-GB', 'de-DE', 'fr-FR', 'ar-EG'])(
  'saving an untouched spec changes no rule in %s',
  locale => {
    for (const {rules} of PRESETS) {
      expect(JSON.stringify(rulesOf(draftsOf(rules, notationOf(locale))))).toBe(
        JSON.stringify(rules),
      );
    }
  },
);

test('a range with an open end is a minimum or a maximum', () => {
  const bitrate = emptyDraft('bitrate');
  expect(
    rulesOf([bitrate, {...bitrate, value: '8M'}, {...bitrate, max: '9M'}]),
  ).toEqual([
    {field: 'bitrate', op: 'min', value: 8e6},
    {field: 'bitrate', op: 'max', value: 9e6},
  ]);
});
