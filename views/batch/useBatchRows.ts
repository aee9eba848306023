import {useCallback, useLayoutEffect, useMemo, useReducer} from 'react';
import {useJob} from '../../helpers/useJob';
import {
  runBatch,
  type BatchFile,
  type BatchRow,
} from '../../media/batch/runBatch';
import type {Spec} from '../../media/delivery/DeliverySpec';

/** Rows can come by the hundred a second, too fast to render one by one. */
const REFRESH_MS = 250;

/** Works through the files that have no row yet. Another spec starts afresh. */
export const useBatchRows = (files: BatchFile[], spec: Spec | undefined) => {
  const {start, cancel, isRunning, failure} = useJob();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const run = useMemo(
    () => ({spec, rows: new WeakMap<BatchFile, BatchRow>(), progress: 0}),
    [spec],
  );

  const resume = useCallback(async () => {
    const waiting = files.filter(file => !run.rows.has(file));
    const onProgress = (fraction: number) => {
      run.progress = 1 - ((1 - fraction) * waiting.length) / files.length;
    };
    let next = 0;
    const take = (row: BatchRow) => run.rows.set(waiting[next++], row);
    onProgress(0);
    const timer = setInterval(refresh, REFRESH_MS);
    await start(({signal}) =>
      runBatch(waiting, run.spec, take, {signal, onProgress}),
    );
    clearInterval(timer);
  }, [files, run, start]);

  useLayoutEffect(() => {
    resume();
  }, [resume]);

  const rows = files.flatMap(file => run.rows.get(file) ?? []);
  return {rows, progress: run.progress, isRunning, failure, cancel, resume};
};
