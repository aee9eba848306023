import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Words} from '../media/phrase';

interface ToastState {
  shown?: {words: Words};
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: {} as ToastState,
  reducers: {
    showToast: (_, {payload}: PayloadAction<Words>) => ({
      shown: {words: payload},
    }),
    hideToast: () => ({}),
  },
  selectors: {selectToast: state => state.shown},
});

export const {showToast, hideToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
