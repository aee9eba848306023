import {useDispatch, useSelector} from 'react-redux';
import type {StoreDispatch, StoreState} from './createStore';

export const useStored = useSelector.withTypes<StoreState>();
export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
