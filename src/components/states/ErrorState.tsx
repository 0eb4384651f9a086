import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** Translated by its code, unless `message` is given. */
  error?: unknown;
  message?: string;
  onRetry(): void;
  isCompact?: boolean;
}

export function ErrorState({ title, error, message, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  return (
    <EmptyState
      illustration="warning"
      title={title ?? t('errors.title')}
      message={message ?? describeError(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
