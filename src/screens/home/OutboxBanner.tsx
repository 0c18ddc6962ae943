import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/states/Banner';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';

interface OutboxBannerProps {
  onOpenVault(): void;
}

/** Tells of changes that the figures below it do not include. */
const OutboxBanner: FC<OutboxBannerProps> = ({ onOpenVault }) => {
  const { t } = useTranslation();
  const entries = useOutboxEntries();
  const refusedCount = entries.filter(entry => entry.refusal).length;
  const action = { label: t('outbox.show'), onPress: onOpenVault };
  if (entries.length === 0) {
    return null;
  }
  return refusedCount > 0 ? (
    <Banner
      tone="error"
      message={t('outbox.refusedCount', { count: refusedCount })}
      action={action}
    />
  ) : (
    <Banner
      tone="info"
      icon="cloud-upload-outline"
      message={t('outbox.pendingCount', { count: entries.length })}
      action={action}
    />
  );
};

export default OutboxBanner;
