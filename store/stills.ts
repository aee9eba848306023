import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {JobOptions} from '../media/job';
import type {MediaItem} from '../media/model/item';
import {stillName} from '../media/still/still';
import type {Thunk} from './createStore';
import type {RecordFormat, Records} from './recordStorage';

export interface Still {
  id: string;
  itemId: string;
  timeMs: number;
  width: number;
  height: number;
  /** The source's. The PNG has 16 bits when this is above 8. */
  bitDepth: number;
  uri: string;
  name: string;
  timecode: string;
  sizeBytes: number;
  isDamaged?: boolean;
}

const TEXTS = ['id', 'itemId', 'uri', 'name', 'timecode'];
const NUMBERS = ['timeMs', 'width', 'height', 'bitDepth', 'sizeBytes'];

export const stillFormat: RecordFormat<Still> = {
  version: 1,
  revive: stored =>
    TEXTS.every(key => typeof stored[key] === 'string') &&
    NUMBERS.every(key => Number.isFinite(stored[key]))
      ? (stored as unknown as Still)
      : undefined,
};

export const stillsSlice = createSlice({
  name: 'stills',
  initialState: {records: []} as Records<Still>,
  reducers: {
    stillCaptured: (state, {payload}: PayloadAction<Still>) => {
      state.records.push(payload);
    },
    stillRemoved: (state, {payload}: PayloadAction<string>) => {
      state.records = state.records.filter(({id}) => id !== payload);
    },
  },
  selectors: {
    selectStill: (state, id: string) =>
      state.records.find(still => still.id === id),
    /** In the order of the clip. It is a new array each time. */
    selectStillsOf: (state, itemId: string) =>
      state.records
        .filter(still => still.itemId === itemId)
        .sort((a, b) => a.timeMs - b.timeMs),
  },
});

const {stillCaptured, stillRemoved} = stillsSlice.actions;
export const {selectStill, selectStillsOf} = stillsSlice.selectors;

export const captureStill =
  (
    item: MediaItem,
    atMs: number,
    options?: JobOptions,
  ): Thunk<Promise<Still>> =>
  async (dispatch, _, {probe, appFiles}) => {
    // A name is kept for good, so it can't rest on an estimated timecode.
    const timeline = await probe.exactTimeline(item.id);
    const timecode = timeline.timecodeOf(timeline.indexAt(atMs));
    const name = stillName(item.displayName, timecode);
    const uri = await appFiles.reserve('stills', name);
    try {
      const {timeMs, width, height, bitDepth, sizeBytes, damage} =
        await probe.captureStill(item.id, atMs, uri, options);
      const still = {
        id: nanoid(),
        itemId: item.id,
        timeMs,
        width,
        height,
        bitDepth,
        uri,
        name,
        timecode,
        sizeBytes,
        isDamaged: damage && true,
      };
      dispatch(stillCaptured(still));
      return still;
    } catch (error) {
      await appFiles.discard(uri);
      throw error;
    }
  };

export const discardStill =
  ({id, uri}: Still): Thunk<Promise<void>> =>
  async (dispatch, _, {appFiles}) => {
    await appFiles.discard(uri);
    dispatch(stillRemoved(id));
  };

/** Stills are listed with their clip, so they go when it leaves the Library. */
export const discardStillsOf =
  (itemIds: string[]): Thunk<Promise<unknown>> =>
  (dispatch, getState) =>
    Promise.allSettled(
      itemIds
        .flatMap(itemId => selectStillsOf(getState(), itemId))
        .map(still => dispatch(discardStill(still))),
    );
