import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CheckLine, CheckResult} from '../media/delivery/CheckResult';
import type {Spec, SpecRule} from '../media/delivery/DeliverySpec';
import {fieldByKey} from '../media/fields/table';
import type {MediaItem} from '../media/model/item';
import {itemsRemoved} from './recents';
import type {RecordFormat, Records} from './recordStorage';

const MAX_KEPT = 200;

/** A result, with the rules and the state of the file that it speaks of. */
export interface KeptCheck extends Pick<MediaItem, 'sizeBytes' | 'modifiedMs'> {
  result: CheckResult;
  rules: SpecRule[];
  audioTracks?: number[];
}

export const whatChanged = (
  kept: KeptCheck,
  item: MediaItem,
  spec: Spec | undefined,
): 'fileChanged' | 'specDeleted' | 'specChanged' | undefined => {
  if (
    kept.sizeBytes !== item.sizeBytes ||
    kept.modifiedMs !== item.modifiedMs
  ) {
    return 'fileChanged';
  }
  if (!spec) {
    return 'specDeleted';
  }
  return JSON.stringify(kept.rules) === JSON.stringify(spec.rules)
    ? undefined
    : 'specChanged';
};

const isLine = ({field, status, wanted}: CheckLine) =>
  fieldByKey(field) &&
  ['pass', 'fail', 'na'].includes(status) &&
  wanted.value !== undefined;

export const checkFormat: RecordFormat<KeptCheck> = {
  version: 1,
  revive: stored => {
    const kept = stored as unknown as KeptCheck;
    const {verdict, specName, ranAt, item, lines, advice} = kept.result;
    return ['pass', 'fail'].includes(verdict) &&
      [specName, ranAt, item.displayName].every(v => typeof v === 'string') &&
      [...lines, ...advice].every(isLine)
      ? kept
      : undefined;
  },
};

/** The latest result of each file against each spec, newest first. */
export const checksSlice = createSlice({
  name: 'checks',
  initialState: {records: []} as Records<KeptCheck>,
  reducers: {
    checkKept: (state, {payload}: PayloadAction<KeptCheck>) => {
      const {itemId, specId} = payload.result;
      const others = state.records.filter(
        ({result}) => result.itemId !== itemId || result.specId !== specId,
      );
      state.records = [payload, ...others].slice(0, MAX_KEPT);
    },
  },
  extraReducers: builder =>
    builder.addCase(itemsRemoved, (state, {payload}) => {
      const removed = new Set(payload);
      state.records = state.records.filter(
        ({result}) => !removed.has(result.itemId),
      );
    }),
  selectors: {
    selectChecks: state => state.records,
    selectCheck: (state, itemId: string, specId: string) =>
      state.records.find(
        ({result}) => result.itemId === itemId && result.specId === specId,
      ),
  },
});

export const {checkKept} = checksSlice.actions;
export const {selectChecks, selectCheck} = checksSlice.selectors;
