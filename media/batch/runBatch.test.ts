import {PAL_SPEC, passingClip} from '../../test/fixtures/batch';
import {core} from '../../test/support/core';
import {Cancelled} from '../failure';
import {uriOfPath} from '../fileUri';
import {runBatch} from './runBatch';

const batchOf = (length: number) => {
  const counts = {opened: 0, closed: 0};
  const open = async () => {
    const file = await core.open(uriOfPath(passingClip()));
    counts.opened++;
    return {...file, close: () => file.close().finally(() => counts.closed++)};
  };
  const files = Array.from({length}, (_, index) => ({
    id: String(index),
    displayName: 'pal.mp4',
    open,
  }));
  return {counts, files};
};

describe.each([
  ['inspecting', undefined],
  ['checking', PAL_SPEC],
])('%s', (_, spec) => {
  it('gives the rows in order, with progress', async () => {
    const ids: string[] = [];
    const onProgress = jest.fn();
    await runBatch(batchOf(5).files, spec, row => ids.push(row.id), {
      onProgress,
    });
    expect(ids.join('')).toBe('01234');
    expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });

  it('stops when it is cancelled, and leaves no file open', async () => {
    const {files, counts} = batchOf(100);
    const controller = new AbortController();
    const take = jest.fn(() => controller.abort());
    await expect(
      runBatch(files, spec, take, {signal: controller.signal}),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(take).toHaveBeenCalledTimes(1);
    expect(counts.opened).toBeLessThan(10);
    expect(counts.closed).toBe(counts.opened);
  });
});
