import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { formatTier } from '../../i18n/catalogLabels';
import { describeFailure } from '../../i18n/describeFailure';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/rootReducer';
import { selectPauseReason } from '../../store/scanStackSlice';
import type { ColorName } from '../../theme';
import type { QueuePauseReason, StackEntry } from '../../types/scan';

const ICONS_BY_KIND = {
  identifying: { name: 'line-scan', color: 'primary' },
  connection: { name: 'cloud-off-outline', color: 'warning' },
  limit: { name: 'clock-outline', color: 'warning' },
  matched: { name: 'check-circle', color: 'gain' },
  chosen: { name: 'check-circle', color: 'primary' },
  unmatched: { name: 'help-circle', color: 'warning' },
  noCandidates: { name: 'help-circle', color: 'warning' },
  failed: { name: 'alert-circle', color: 'loss' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

type StatusKind = keyof typeof ICONS_BY_KIND;

interface EntryStatus {
  icon: { name: IconName; color: ColorName };
  title: string;
  /** What happens next, or what the user can do. */
  hint?: string;
}

function getStatusKind(
  { status, candidates }: StackEntry,
  pauseReason: QueuePauseReason | null,
): StatusKind {
  if (status === 'pending') {
    return pauseReason ?? 'identifying';
  }
  return status === 'unmatched' && candidates.length === 0
    ? 'noCandidates'
    : status;
}

export function useEntryStatus(entry: StackEntry): EntryStatus {
  const { t } = useTranslation();
  const pauseReason = useAppSelector(state =>
    selectIsOnline(state) ? selectPauseReason(state) : 'connection',
  );
  const kind = getStatusKind(entry, pauseReason);
  const status = t(`scan.status.${kind}`);
  const hasHint =
    kind !== 'identifying' && kind !== 'matched' && kind !== 'chosen';
  const hint = hasHint ? t(`scan.hints.${kind}`) : undefined;
  return {
    icon: ICONS_BY_KIND[kind],
    title: entry.slabTier
      ? t('scan.slabStatus', { status, tier: formatTier(t, entry.slabTier) })
      : status,
    hint:
      kind === 'failed' && entry.refusal
        ? describeFailure(t, entry.refusal)
        : hint,
  };
}
