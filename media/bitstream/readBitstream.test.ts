import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {encoded, H264, PICTURE, SOUND} from '../../test/fixtures/inspecting';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {payloadOf} from './nalUnits';
import {readBitstream} from './readBitstream';

const hex = (text: string) =>
  Uint8Array.from(Buffer.from(text.replace(/\s/g, ''), 'hex'));
const read = (codec: string, packet: Uint8Array, setup: Uint8Array = hex('')) =>
  readBitstream({codec}, {setup, packet});

test('removes emulation prevention', () => {
  expect(payloadOf(hex('06 00 00 03 00 00 03 03 00 03'), 1)).toEqual(
    hex('00 00 00 00 03 00 03'),
  );
});

test('finds HDR10+ and a Dolby Vision RPU in HEVC', () => {
  expect(
    read('hevc', hex('000001 4e01 04 07 b5003c00010401 80  000001 7c01 19')),
  ).toEqual({
    hasHdr10Plus: true,
    hasDolbyVisionRpu: true,
  });
});

test('finds closed captions in H.264', () => {
  expect(read('h264', hex('000001 06 04 09 b50031 47413934 03 c0 80'))).toEqual(
    {hasClosedCaptions: true},
  );
});

test("reads AV1's metadata in its own order and units", () => {
  const units = hex(`12 00  2a 06 01 03e8 0190 80
    2a 1a 02 c000 4000 2000 e000 1000 0800 5000 5400 0003e800 00000040 80`);
  expect(read('av1', units)).toEqual({
    maxCLL: 1000,
    maxFALL: 400,
    mastering: {
      chromaticities: [
        0.75, 0.25, 0.125, 0.875, 0.0625, 0.03125, 0.3125, 0.328125,
      ],
      maxLuminance: 1000,
      minLuminance: 1 / 256,
    },
  });
});

test('finds the flag for Atmos at the end of an E-AC-3 header', () => {
  // 5.1 at 48 kHz, dialnorm 27, no optional fields, then two bytes of addbsi.
  expect(read('eac3', hex('0b77 0005 3f 86 c4 10 11 00 00 00'))).toEqual({
    dialnorm: -27,
    objectAudio: 'Dolby Atmos',
  });
  const withMixing = encoded(
    'eac3',
    `${SOUND} -ac 6 -dmix_mode ltrt -mixing_level 90 -room_type small`,
  );
  expect(read('eac3', readFileSync(withMixing)).objectAudio).toBeUndefined();
});

test.each([
  ['h264', `${PICTURE} ${H264}`],
  [
    'hevc',
    `${PICTURE} -c:v libx265 -x265-params log-level=0:info=0:max-cll=9,9`,
  ],
  ['eac3', SOUND],
])('survives damaged %s under any codec name', (extension, recipe) => {
  const damaged = damagedCopiesOf(
    readFileSync(encoded(extension, recipe)).subarray(0, 150),
  );
  const codecs = fc.constantFrom(
    extension,
    extension,
    'av1',
    'prores',
    'truehd',
    'ac3',
  );
  fc.assert(
    fc.property(codecs, damaged, damaged, (codec, packet, setup) => {
      expect(() => read(codec, packet, setup)).not.toThrow();
    }),
    FUZZ,
  );
});
