import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {reasonOf} from '../media/failure';
import type {Services} from '../services/Services';
import {checkFormat, checksSlice} from './checks';
import {entitlementSlice, followEntitlement} from './entitlement';
import {messages} from './messages';
import {itemFormat, recentsSlice} from './recents';
import {recordStorage, type RecordFormat, type Records} from './recordStorage';
import {settingsFormat, settingsSlice} from './settings';
import {specFormat, specsSlice} from './specs';
import {stillFormat, stillsSlice} from './stills';
import {showToast, toastSlice} from './toast';

const createReducer = (
  {storage}: Services,
  onSaveFailure: (error: unknown) => void,
) => {
  const kept = <Item>(
    slice: {name: string; reducer: Reducer<Records<Item>>},
    format: RecordFormat<Item>,
  ) => {
    const config = {
      key: slice.name,
      keyPrefix: 'nitpick:',
      storage: recordStorage(storage, format),
      serialize: false,
      deserialize: false,
      // After a timeout, an empty state would be written over a slow one.
      timeout: 0,
      writeFailHandler: onSaveFailure,
    };
    return persistReducer(config, slice.reducer);
  };
  return combineReducers({
    recents: kept(recentsSlice, itemFormat),
    settings: kept(settingsSlice, settingsFormat),
    specs: kept(specsSlice, specFormat),
    checks: kept(checksSlice, checkFormat),
    stills: kept(stillsSlice, stillFormat),
    entitlement: entitlementSlice.reducer,
    toast: toastSlice.reducer,
  });
};

export type StoreState = ReturnType<ReturnType<typeof createReducer>>;
export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;
export type Thunk<Result> = ThunkAction<
  Result,
  StoreState,
  Services,
  UnknownAction
>;

/** `ready` resolves once all that was stored, Pro included, has been read. */
export const createStore = (services: Services) => {
  const store = configureStore({
    reducer: createReducer(services, error => {
      store.dispatch(showToast(messages.notSaved({reason: reasonOf(error)})));
    }),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both checks walk the whole state, thousands of recents included.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  const ready = Promise.all([
    new Promise<void>(resolve => persistStore(store, null, resolve)),
    store.dispatch(followEntitlement()),
  ]);
  return {store, ready};
};
