import {createSlice} from '@reduxjs/toolkit';
import type {RecordFormat, Records} from './recordStorage';

export const specFormat: RecordFormat<object> = {
  version: 1,
  revive: stored => stored,
};

export const specsSlice = createSlice({
  name: 'specs',
  initialState: {records: []} as Records<object>,
  reducers: {},
});
