import type { AlertTarget } from '../types/alerts';
import type { CatalogSelection } from '../types/routes';

type Target = Pick<AlertTarget, 'entry' | 'finish' | 'tier'>;

export function getTargetSelection({
  entry,
  finish,
  tier,
}: Target): CatalogSelection {
  return { refId: entry.refId, finish: finish ?? undefined, tier };
}

/** Returns the deep link path of the target's card, at its finish and tier. */
export function getTargetPath({ entry, finish, tier }: Target): string {
  const path = `/card/${encodeURIComponent(entry.refId)}?tier=${tier}`;
  return finish ? `${path}&finish=${encodeURIComponent(finish)}` : path;
}
