import { useAppSelector } from '../../providers/storeHooks';

export function useCannotListen(): boolean {
  return useAppSelector((state) => state.settings.cannotListen);
}
