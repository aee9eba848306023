import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {DeliverySpec, Spec} from '../media/delivery/DeliverySpec';
import {PRESETS} from '../media/delivery/presets';
import {readSpec} from '../media/delivery/specFile';
import type {RecordFormat, Records} from './recordStorage';

export const specFormat: RecordFormat<DeliverySpec> = {
  version: 1,
  revive: stored => ({
    ...readSpec(stored),
    createdAt: String(stored.createdAt),
    updatedAt: String(stored.updatedAt),
  }),
};

/** In the order of their names. */
export const specsSlice = createSlice({
  name: 'specs',
  initialState: {records: []} as Records<DeliverySpec>,
  reducers: {
    /** Without an id, it is saved as a new spec. */
    specSaved: {
      prepare: (spec: Omit<Spec, 'id'> & {id?: string}) => {
        const now = new Date().toISOString();
        const id = spec.id ?? nanoid();
        return {payload: {...spec, id, createdAt: now, updatedAt: now}};
      },
      reducer: ({records}, {payload}: PayloadAction<DeliverySpec>) => {
        const known = records.find(({id}) => id === payload.id);
        if (known) {
          Object.assign(known, payload, {createdAt: known.createdAt});
        } else {
          records.push(payload);
        }
        records.sort((a, b) => a.name.localeCompare(b.name));
      },
    },
    specRemoved: (state, {payload}: PayloadAction<string>) => {
      state.records = state.records.filter(({id}) => id !== payload);
    },
  },
  selectors: {
    selectSpecs: state => state.records,
    /** A saved spec or a preset. */
    selectSpec: (state, id: string | undefined): Spec | undefined =>
      [...state.records, ...PRESETS].find(spec => spec.id === id),
  },
});

export const {specSaved, specRemoved} = specsSlice.actions;
export const {selectSpecs, selectSpec} = specsSlice.selectors;
