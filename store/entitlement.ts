import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../services/Billing';
import type {Thunk} from './createStore';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {} as {current?: Entitlement},
  reducers: {
    entitlementKnown: (
      _,
      {payload}: PayloadAction<Entitlement | undefined>,
    ) => ({
      current: payload,
    }),
  },
  selectors: {selectIsPro: state => state.current?.pro === true},
});

export const {selectIsPro} = entitlementSlice.selectors;

export const followEntitlement =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {vault}) => {
    dispatch(entitlementSlice.actions.entitlementKnown(await vault.load()));
  };
