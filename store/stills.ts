import {createSlice} from '@reduxjs/toolkit';
import type {RecordFormat, Records} from './recordStorage';

export const stillFormat: RecordFormat<object> = {
  version: 1,
  revive: stored => stored,
};

export const stillsSlice = createSlice({
  name: 'stills',
  initialState: {records: []} as Records<object>,
  reducers: {},
});
