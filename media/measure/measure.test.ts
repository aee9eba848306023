import {readFileSync, writeFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  generated,
  hourOfSound,
  pattern,
  sine,
  thirtyFpsClip,
} from '../../test/fixtures/measuring';
import {core, withPath} from '../../test/support/core';
import {damagedCopiesOf, FUZZ} from '../../test/support/damage';
import {fixture} from '../../test/support/fixture';
import {measuredOf} from '../../test/support/measured';
import {withOpenFile} from '../core/Core';
import {Cancelled, Failure} from '../failure';
import {readReport} from '../inspect/readReport';
import {measure} from './measure';

const ITEM = {id: 'item', displayName: 'clip'};

test('every measurement together takes one decode', () =>
  withPath(thirtyFpsClip(), async file => {
    const {info} = await readReport(file, ITEM);
    const run = jest.spyOn(file, 'run');
    await measure(file, info!);
    expect(run.mock.calls.map(([name]) => name)).toEqual([
      'packets',
      'measure',
    ]);
    const {result} = await run.mock.results[1].value;
    expect(result.streams[0].frames).toBe(120);

    run.mockClear();
    await measure(file, info!, {measurements: ['loudness']});
    expect(run.mock.calls).toMatchObject([['measure', {streams: [1]}, {}]]);
  }));

test('stops midway when cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn((_: number) => controller.abort());
  await expect(
    measuredOf(hourOfSound(), {}, {signal: controller.signal, onProgress}),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
});

test('counts damage, says where it starts, and goes on', async () => {
  const damaged = fixture('damaged.mp4', path => {
    const bytes = readFileSync(thirtyFpsClip());
    const middle = bytes.length >> 1;
    writeFileSync(path, bytes.fill(0x55, middle, middle + 4000));
  });
  const measured = await measuredOf(damaged());
  expect(measured.decodeErrors).toBeGreaterThan(0);
  expect(Math.abs(measured.decodeErrorAtMs! - 2000)).toBeLessThan(500);
  expect(measured.illegalLevelsPercent).toBeDefined();
});

test('damaged files give values or a reason, never a crash', () => {
  const sources = [pattern(0.2), sine([-23], 0.5), sine([-23], 0.5)];
  const good = readFileSync(
    generated('tiny.mkv', sources, '-c:v mpeg4 -q:v 31 -c:a aac -b:a 16k'),
  );
  return fc.assert(
    fc.asyncProperty(damagedCopiesOf(good), bytes =>
      withOpenFile(core.openBytes(bytes), async file => {
        const {info} = await readReport(file, ITEM);
        await (info && measure(file, info, {audioTracks: [1, 2]}));
        return true;
      }).catch(error => error instanceof Failure),
    ),
    {...FUZZ, numRuns: FUZZ.numRuns / 4},
  );
});
