import { useTranslation } from 'react-i18next';
import { MAX_STACK_SIZE } from '../../domain/scanStack';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import type { LocalFile } from '../../services/Files';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStackSize } from '../../store/scanStackSlice';
import { queueFrame } from '../../store/scanStackThunks';

/** Returns the action that puts the image from `getFrame` on the stack. */
export function useQueueFrame(
  getFrame: () => Promise<LocalFile | null | undefined>,
): AsyncAction<[]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isStackFull = useAppSelector(selectStackSize) >= MAX_STACK_SIZE;

  return useAsyncAction(async () => {
    if (isStackFull) {
      showToast({ message: t('scan.stackFull', { limit: MAX_STACK_SIZE }) });
      return;
    }
    const frame = await getFrame();
    if (frame) {
      await dispatch(queueFrame(frame));
    }
  });
}
