import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useToast } from '../../../hooks/useToast';
import { useAppDispatch } from '../../../store/hooks';
import { undoVaultWrite } from '../../../store/outboxThunks';
import { submitStackWrite } from '../../../store/scanStackThunks';
import type { VaultWrite } from '../../../types/vault';

interface Submission {
  write: VaultWrite;
  successMessage: string;
  /** Adds an Undo button to the toast. */
  inverseWrite?: VaultWrite;
  /** The scanned cards that the write takes out of the scan stack. */
  stackEntryIds?: string[];
}

export interface WriteAction extends AsyncAction<[Submission]> {
  /** True from the submission until it is refused or the screen has closed. */
  isBusy: boolean;
}

/** Submits a write, and closes the screen once the server or the outbox has it. */
export function useWriteAndClose(): WriteAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [isStored, setIsStored] = useState(false);

  const action = useAsyncAction(async (submission: Submission) => {
    const {
      write,
      successMessage,
      inverseWrite,
      stackEntryIds = [],
    } = submission;
    const { key, isSent } = await dispatch(
      submitStackWrite(write, stackEntryIds),
    );
    showToast({
      message: isSent ? successMessage : t('outbox.queued'),
      action: inverseWrite && {
        label: t('common.undo'),
        onPress: () => dispatch(undoVaultWrite(key, inverseWrite)),
      },
    });
    setIsStored(true);
  }, 'inline');

  // A refusal is shown on this screen, so it stays for the few seconds that a submission can take.
  usePreventRemove(action.isPending && !isStored, () => undefined);

  // This runs after the render that releases the screen's guards.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isStored && isFocused) {
      navigation.goBack();
    }
  }, [isStored, isFocused, navigation]);

  return { ...action, isBusy: action.isPending || isStored };
}
