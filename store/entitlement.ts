import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../services/Billing';
import type {Thunk} from './createStore';
import {entitlementMessages as messages} from './entitlementMessages';
import {showToast} from './toast';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {} as {current?: Entitlement},
  reducers: {
    entitlementKnown: (_, {payload}: PayloadAction<Entitlement>) => ({
      current: payload,
    }),
  },
  selectors: {
    selectEntitlement: state => state.current,
    selectIsPro: state => state.current?.pro === true,
  },
});

const {entitlementKnown} = entitlementSlice.actions;
export const {selectEntitlement, selectIsPro} = entitlementSlice.selectors;

/** Takes the store's word, for or against Pro, and keeps it for when offline. */
export const acceptEntitlement =
  (verified: Entitlement): Thunk<Promise<void>> =>
  async (dispatch, getState, {vault}) => {
    const before = selectEntitlement(getState());
    if (!verified.pro && !before?.pro) {
      return;
    }
    // A purchase that is only confirmed still came the way it first did.
    const source = before?.pro ? before.source : verified.source;
    const entitlement = {...verified, source};
    dispatch(entitlementKnown(entitlement));
    if (verified.pro !== before?.pro) {
      dispatch(
        showToast(verified.pro ? messages.unlocked() : messages.ended()),
      );
    }
    await vault.save(entitlement).catch(() => {
      if (!before?.pro) {
        dispatch(showToast(messages.notKept()));
      }
    });
  };

/** Grants what the vault holds with no network, then listens to the store. */
export const followEntitlement =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {vault, billing}) => {
    // A vault that can't be read must not keep the app from starting.
    const kept = await vault.load().catch(() => undefined);
    if (kept?.pro === true) {
      dispatch(entitlementKnown(kept));
    }
    billing.onChange(verified => dispatch(acceptEntitlement(verified)));
  };
