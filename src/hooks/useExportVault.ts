import { useAppDispatch } from '../store/hooks';
import { shareVaultExport } from '../store/importsApi';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

export function useExportVault(): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  return useAsyncAction(() => dispatch(shareVaultExport()));
}
