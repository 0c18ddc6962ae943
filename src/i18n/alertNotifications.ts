import type { TFunction } from 'i18next';
import { getTargetPath } from '../domain/alertTargets';
import type { PushNotification } from '../services/Push';
import type { PriceAlert } from '../types/alerts';
import { formatEntrySubtitle, formatTier } from './catalogLabels';
import type { Formatter } from './Formatter';
import { formatPriceAmount } from './priceLabels';

/** Returns `€100.00 → €112.00` above `Cardmarket, 22 Aug`. */
export function formatAlertMove(
  formatter: Formatter,
  { basePriceEur, price }: PriceAlert,
): string {
  const move = `${formatter.formatEuros(basePriceEur)} → ${formatPriceAmount(formatter, price)}`;
  return `${move}\n${price.source}, ${formatter.formatDate(price.date)}`;
}

export function createAlertNotification(
  t: TFunction,
  formatter: Formatter,
  alert: PriceAlert,
): PushNotification {
  const { entry, finish, tier, changePercent } = alert;
  return {
    id: `alert-${alert.id}`,
    title: t(`alerts.notification.${changePercent > 0 ? 'up' : 'down'}`, {
      name: `${entry.name} (${formatTier(t, tier)})`,
      percent: formatter.formatPercent(Math.abs(changePercent)),
    }),
    body: `${formatAlertMove(formatter, alert)}\n${formatEntrySubtitle(t, entry, finish)}`,
    path: getTargetPath(alert),
  };
}

export function createSummaryNotification(
  t: TFunction,
  newestAlerts: PriceAlert[],
  totalCount: number,
): PushNotification {
  return {
    id: `alert-${newestAlerts[0].id}`,
    title: t('alerts.notification.summary', { totalCount }),
    body: `${newestAlerts.map(alert => alert.entry.name).join(', ')}, …`,
    path: '/alerts?listName=inbox',
  };
}
