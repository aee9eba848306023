import {encoded, PICTURE, videoOf} from '../../test/fixtures/inspecting';
import {PLAIN} from '../fields/notation';
import {fieldRows} from '../fields/table';
import {describeColor} from './describeColor';

type Facts = Parameters<typeof describeColor>[0];

const MASTERED =
  'max-cll=1000,400:master-display=G(13250,34500)B(7500,3000)R(34000,16000)WP(15635,16450)L(10000000,50)';
const BT2020 = 'colorprim=bt2020:colormatrix=bt2020nc';

const hevc = (extension: string, params: string) =>
  videoOf(
    encoded(
      extension,
      `${PICTURE} -c:v libx265 -preset ultrafast -pix_fmt yuv420p10le -x265-params log-level=0:${params}`,
    ),
  );

test.each(['mkv', 'mp4', 'ts'])(
  'finds HDR10 that only the bitstream states, in %s',
  async extension => {
    const video = await hevc(
      extension,
      `${BT2020}:transfer=smpte2084:${MASTERED}`,
    );
    expect(video).toMatchObject({
      hdrFormat: 'HDR10',
      maxCLL: 1000,
      maxFALL: 400,
      masteringDisplay: {
        primaries: 'smpte432',
        minLuminance: 0.005,
        maxLuminance: 1000,
      },
      colorSources: {bitstream: {transfer: 'smpte2084', maxCLL: 1000}},
    });
    expect(video.hdrWarnings).toBeUndefined();
  },
);

test.each([
  ['HLG', `${BT2020}:transfer=arib-std-b67:${MASTERED}`],
  ['HLG', `${BT2020}:transfer=bt2020-10:atc-sei=18`],
  ['none', `transfer=bt709:${MASTERED}`],
])('calls it %s by its transfer: %s', async (hdrFormat, params) => {
  expect(await hevc('mp4', params)).toMatchObject({hdrFormat});
});

const HDR10 = {
  primaries: 9,
  transfer: 16,
  matrix: 9,
  maxCLL: 1000,
  maxFALL: 400,
  mastering: {minLuminance: 0, maxLuminance: 1000},
};
const dolby = (profile: number, compatibilityId: number) => ({
  dolbyVision: {profile, level: 6, compatibilityId},
});
const describeWith = ({bitstream, ...facts}: Partial<Facts>, bitDepth = 10) =>
  describeColor(
    {container: {}, ...facts, bitstream: {...HDR10, ...bitstream}},
    bitDepth,
  );

test('lists the formats in a stream, the richest first', () => {
  expect(
    describeWith({...dolby(8, 1), bitstream: {hasHdr10Plus: true}}),
  ).toMatchObject({
    hdrFormat: 'DolbyVision',
    hdrFormats: ['DolbyVision', 'HDR10Plus', 'HDR10'],
    hdrWarnings: undefined,
  });
  expect(describeWith(dolby(5, 0)).hdrFormats).toEqual(['DolbyVision']);
});

test.each<[string, Partial<Facts>, number?]>([
  ['PQ in 8 bits', {}, 8],
  [
    'MaxCLL: 4000 nits in the container, 1000 nits in the bitstream',
    {maxCLL: 4000},
  ],
  ['BT.709 in the container, PQ in the bitstream', {container: {transfer: 1}}],
  ['the primaries are BT.709', {bitstream: {primaries: 1}}],
  ['the matrix is not', {bitstream: {matrix: 1}}],
  ['plays as SDR', {bitstream: {transfer: 1}}],
  ['No mastering display', {bitstream: {mastering: undefined}}],
  ['No MaxCLL', {bitstream: {maxCLL: 0, maxFALL: 0}}],
  ['MaxFALL is above MaxCLL', {bitstream: {maxCLL: 300}}],
  [
    'wrong unit',
    {bitstream: {mastering: {minLuminance: 0, maxLuminance: 0.1}}},
  ],
  ['above the peak', {bitstream: {maxCLL: 4000}}],
  ['no container record', {bitstream: {hasDolbyVisionRpu: true}}],
  ['not Y′CbCr', dolby(5, 0)],
  ['base layer in HLG', dolby(8, 4)],
])('says: %s', (words, facts, bitDepth = 10) => {
  expect(describeWith(facts, bitDepth).hdrWarnings?.map(String)).toEqual([
    expect.stringContaining(words),
  ]);
});

test('shows each value with its source', () => {
  const stream = {
    index: 0,
    type: 'video' as const,
    codec: 'hevc',
    ...describeWith({maxCLL: 4000, maxFALL: 400}),
  };
  const rows = fieldRows(
    'hdr',
    {report: {item: {displayName: ''}}, stream},
    PLAIN,
  );
  expect(
    Object.fromEntries(rows.map(({field, note}) => [field.key, String(note)])),
  ).toMatchObject({
    transfer: 'In the bitstream only',
    maxCLL: 'In the bitstream; the container says 4000 nits',
    maxFALL: 'In the container and the bitstream',
  });
});
