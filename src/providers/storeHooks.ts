import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, OpenStore, RootState } from '../services/store/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<OpenStore['store']>();
