import {fieldCoded} from '../../test/fixtures/fieldCoded';
import {encoded, videoOf} from '../../test/fixtures/inspecting';
import {pacingOf} from './pacing';
import type {Scan, Track} from './Scan';

const fiftyFields = () =>
  encoded('ts', '-c copy -bsf:v setts=ts=N*1800', fieldCoded());

test.each(['ts', 'mp4', 'mkv'])(
  'pairs the fields of field-coded H.264 in %s',
  async extension => {
    expect(
      await videoOf(encoded(extension, '-c copy', fiftyFields())),
    ).toMatchObject({
      frameRate: 25,
      frameRateMode: 'constant',
      frameCount: 20,
      fieldOrder: 'topFirst',
    });
  },
);

test('finds one rate where whole frames and fields are mixed', () => {
  const dts = Float64Array.of(0, 40, 60, 80, 120, 140, 160, 180, 200, 240, 280);
  const table = {
    streamIndex: 0,
    timeBase: {num: 1, den: 1000},
    dts,
    pts: dts,
    flags: new Uint8Array(dts.length),
  };
  const track = {
    index: 0,
    type: 'video',
    bitstream: {fieldOrder: 2, frameRate: {num: 25, den: 1}},
  };
  const scan = {demuxer: 'mpegts', hasTimestamps: true, tables: [table]};
  expect(pacingOf(track as Track, scan as unknown as Scan)).toMatchObject({
    isConstant: true,
    rate: 25,
  });
});
