import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {MEDIA_KINDS, type MediaItem} from '../media/model/item';
import type {RecordFormat, Records} from './recordStorage';

type ItemFacts = Pick<
  MediaItem,
  'id' | 'kind' | 'sizeBytes' | 'modifiedMs' | 'durationMs'
>;

const isText = (value: unknown) => typeof value === 'string';

// Checked by hand: a schema over thousands of records would delay the start.
export const itemFormat: RecordFormat<MediaItem> = {
  version: 1,
  revive: stored =>
    [stored.id, stored.displayName, stored.localUri].every(isText) &&
    Number.isFinite(Date.parse(String(stored.lastOpenedAt))) &&
    [stored.sizeBytes, stored.modifiedMs, stored.durationMs].every(
      value => value === undefined || Number.isFinite(value),
    ) &&
    [undefined, ...MEDIA_KINDS].some(kind => kind === stored.kind)
      ? (stored as unknown as MediaItem)
      : undefined,
};

/** Searching the draft itself would wrap each item in a proxy. */
const itemsOf = (draft: Records<MediaItem>) =>
  (original(draft) ?? draft).records;

/** Newest first. */
export const recentsSlice = createSlice({
  name: 'recents',
  initialState: {records: []} as Records<MediaItem>,
  reducers: {
    itemOpened: (state, {payload}: PayloadAction<MediaItem>) => ({
      records: [payload, ...itemsOf(state).filter(({id}) => id !== payload.id)],
    }),
    itemScanned: (state, {payload}: PayloadAction<ItemFacts>) => {
      const index = itemsOf(state).findIndex(({id}) => id === payload.id);
      if (index >= 0) {
        Object.assign(state.records[index], payload);
      }
    },
    itemsRemoved: (state, {payload}: PayloadAction<string[]>) => {
      const removed = new Set(payload);
      return {records: itemsOf(state).filter(({id}) => !removed.has(id))};
    },
  },
  selectors: {
    selectRecents: state => state.records,
    selectItem: (state, id: string | undefined) =>
      state.records.find(item => item.id === id),
  },
});

export const {itemOpened, itemScanned, itemsRemoved} = recentsSlice.actions;
export const {selectRecents, selectItem} = recentsSlice.selectors;
