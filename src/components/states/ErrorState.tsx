import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describeFailure';
import { toApiFailure } from '../../services/ApiFailure';
import Button from '../Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

const ErrorState: FC<ErrorStateProps> = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const failure = toApiFailure(error);
  return (
    <EmptyState
      icon={
        failure.code === 'network'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={t('common.loadFailed')}
      message={describeFailure(t, failure)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
};

export default ErrorState;
