import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { entriesAdded } from '../../store/scanStackSlice';
import { removeStackEntries } from '../../store/scanStackThunks';
import type { StackEntry } from '../../types/scan';

/** Removing an identified card can be undone. Any other entry is of no use without its frame. */
export function useRemoveEntries(): (entries: StackEntry[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return entries => {
    void dispatch(removeStackEntries(entries.map(entry => entry.id)));
    const [{ card }] = entries;
    if (card) {
      showToast({
        message: t('scan.removed', { name: card.entry.name }),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(entriesAdded(entries)),
        },
      });
    }
  };
}
