import fc from 'fast-check';
import {core} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {Failure} from '../failure';
import {PLAIN} from '../fields/notation';
import {FIELDS} from '../fields/table';
import {PRESETS} from './presets';
import {readCondition} from './readCondition';
import {ruleField, ruleLabel} from './ruleField';
import {parseSpec, readSpec, readSpecFile, specJson} from './specFile';
import {exactText, parseNumber} from './typedNumber';

const valueOf = (field: string, typed: unknown, op = 'eq') =>
  readCondition(ruleField(field), op, typed).value;

describe('values as people type them', () => {
  test.each<[string, unknown, string[]]>([
    ['frameRate', 29.97, ['29.97', '29,97', ' 29.970 fps', '29,970']],
    ['frameRate', 23.976, ['23,976', '23.976p']],
    ['frameRate', expect.closeTo(29.97003, 5), ['30000/1001', '30000 / 1001']],
    [
      'bitrate',
      8e6,
      ['8 Mb/s', '8mbps', '8M', '8 Mbit/s', '8,000 kb/s', '8000k', '8.000.000'],
    ],
    ['bitrate', 8.2e6, ['8,2 Mb/s', '8.200 Mb/s']],
    ['sampleRate', 44100, ['44,1 kHz', '44.1', '44,100', '44 100 Hz', '44.1k']],
    ['width', 1920, ['1920', '1,920', '1920 px']],
    ['bitDepth', 10, ['10', '10-bit', '10 bits']],
    ['sizeBytes', 1.5e9, ['1.5 GB', '1,500 MB']],
    ['durationMs', 90500, ['90.5 s', '1:30.5', '00:01:30,500', '90500 ms']],
    ['loudnessLufs', -23, ['-23', '−23 LUFS', '-23,0 LKFS']],
    ['codec', 'h264', ['H.264', 'avc', 'H264', 'H.264/AVC']],
    ['hdrFormat', 'DolbyVision', ['Dolby Vision', 'dolbyvision']],
    ['fastStart', false, ['no', 'False']],
  ])('%s %p', (field, value, typings) => {
    expect(typings.map(typed => valueOf(field, typed))).toEqual(
      typings.map(() => value),
    );
  });

  test.each([
    ['codec', 'H.264,hevc or ProRes', ['h264', 'hevc', 'prores']],
    ['frameRate', '23,976, 25, 29,97', [23.976, 25, 29.97]],
    ['frameRate', '23,976;25', [23.976, 25]],
    ['frameRate', '24,25', [24, 25]],
    ['frameRate', '29,97', [29.97]],
    ['sampleRate', '44100,48000', [44100, 48000]],
    ['sampleRate', '48,000', [48000]],
    ['channels', '2,4', [2, 4]],
  ])('%s in %s', (field, typed, values) => {
    expect(valueOf(field, typed, 'in')).toEqual(values);
  });

  test('a number is written so that it reads back the same', () => {
    const units = [
      'bitsPerSecond',
      'bytes',
      'milliseconds',
      'hertz',
      'nits',
      'lufs',
      undefined,
    ] as const;
    const amount = fc
      .tuple(fc.integer(), fc.constantFrom(1, 100, 1000, 10000))
      .map(([whole, divisor]) => whole / divisor);
    fc.assert(
      fc.property(amount, fc.constantFrom(...units), (value, unit) => {
        expect(parseNumber(exactText(value, unit, PLAIN), unit)?.value).toBe(
          value,
        );
      }),
      FUZZ,
    );
  });
});

describe('a malformed spec is refused with the field named', () => {
  test.each([
    ['bitrate', 'range', [9e6, 8e6], 'The minimum is above the maximum'],
    ['bitrate', 'range', 8e6, 'A range takes'],
    ['bitrate', 'max', '8', 'needs a unit'],
    ['bitrate', 'max', '8 MB/s', 'is not a number'],
    ['bitrate', 'max', -1, 'cannot be negative'],
    ['width', 'eq', '1920x1080', 'is not a number'],
    ['width', 'eq', [1920], 'takes one value'],
    ['width', 'min', null, 'Enter a value'],
    ['width', 'min', true, 'is not a number'],
    ['width', '>=', 1, '“op” must be one of'],
    ['frameRate', 'eq', '25/0', 'is not a number'],
    ['loudnessLufs', 'eq', 23, 'below zero'],
    ['codec', 'min', 'h264', '“op” must be one of eq or in'],
    ['codec', 'eq', 'ProRes 422 HQ', 'also names a profile'],
    ['codec', 'in', [], 'Enter a value'],
    ['hdrFormat', 'eq', 'HDR11', 'is not one of SDR, HDR10'],
    ['fps', 'eq', 25, 'no such field'],
    ['constructor', 'eq', 25, 'no such field'],
  ])('%s %s %j', (field, op, value, problem) => {
    const read = () => readSpec({name: 'A', rules: [{field, op, value}]});
    expect(read).toThrow(`Rule 1 (${field}): `);
    expect(read).toThrow(problem);
  });

  test('a minimum above the maximum of another rule', () => {
    const rules = [
      {field: 'bitrate', op: 'min', value: 9e6},
      {field: 'bitrate', op: 'max', value: 8e6},
    ];
    expect(() => readSpec({name: 'A', rules})).toThrow(
      'Rule 1 (bitrate): The minimum is above the maximum',
    );
  });

  test.each([
    ['', 'not a spec file'],
    ['[]', 'not a spec file'],
    ['{"name": "A",', 'not valid JSON'],
    ['{"rules": []}', '“name” is missing'],
    ['{"name": "A"}', '“rules” must be a list'],
    ['{"name": "A", "rules": [null]}', 'Rule 1 needs a “field”'],
  ])('%j', (text, problem) => {
    expect(() => parseSpec(text)).toThrow(problem);
  });

  test('whatever the damage', () => {
    const good = Buffer.from(specJson(PRESETS[2]));
    return fc.assert(
      fc.asyncProperty(damagedCopiesOf(good), bytes =>
        readSpecFile(core.openBytes(bytes)).then(
          spec => spec.rules.length > 0,
          error => error instanceof Failure,
        ),
      ),
      FUZZ,
    );
  });
});

test.each(['utf8', 'utf16le'] as const)(
  'reads %s with a byte order mark',
  async encoding => {
    const bytes = Buffer.from(
      '\ufeff{"name": "Télé",\r\n"rules": []}',
      encoding,
    );
    expect((await readSpecFile(core.openBytes(bytes))).name).toBe('Télé');
  },
);

test.each(PRESETS)('$name is valid, and survives being shared', preset => {
  expect(parseSpec(specJson(preset))).toMatchObject({
    name: preset.name,
    rules: preset.rules,
    source: String(preset.source),
    notChecked: String(preset.notChecked),
  });
});

test('no two fields have the same name as a rule', () => {
  const labels = FIELDS.map(field => String(ruleLabel(field)));
  expect(labels.filter((label, i) => labels.indexOf(label) !== i)).toEqual([]);
});
