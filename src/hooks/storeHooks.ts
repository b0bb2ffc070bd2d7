import {useDispatch, useSelector} from 'react-redux';
import type {AppDispatch} from '../core/createAppStore';
import type {RootState} from '../core/rootReducer';
import type {UnitSystem} from '../domain/settings';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useUnits = (): UnitSystem =>
  useAppSelector(state => state.settings.units);
