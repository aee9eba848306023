import {createSlice} from '@reduxjs/toolkit';
import type {RecordFormat, Records} from './recordStorage';

export const checkFormat: RecordFormat<object> = {
  version: 1,
  revive: stored => stored,
};

export const checksSlice = createSlice({
  name: 'checks',
  initialState: {records: []} as Records<object>,
  reducers: {},
});
