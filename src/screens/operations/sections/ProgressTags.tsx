import { useTranslation } from 'react-i18next';

import { Tag } from '@/components';
import { isAwaitingWorks, listFailures } from '@/domain/cee/explanations';
import type { OperationResult } from '@/domain/cee/types';

interface ProgressTagsProps {
  result: Pick<OperationResult, 'eligibility' | 'warnings'>;
  acknowledgedWarnings?: readonly string[];
}

/** What an operation still needs, in a few words. */
export function ProgressTags({ result, acknowledgedWarnings = [] }: ProgressTagsProps) {
  const { t } = useTranslation('operations');
  const failureCount = isAwaitingWorks(result) ? 0 : listFailures(result).length;
  const warningCount = result.warnings.filter(
    ({ code }) => !acknowledgedWarnings.includes(code),
  ).length;

  return (
    <>
      {isAwaitingWorks(result) && (
        <Tag tone="info" icon="clock-outline" label={t('eligibility.awaitingWorks')} />
      )}
      {failureCount > 0 && (
        <Tag
          tone="error"
          icon="close-circle-outline"
          label={t('eligibility.toFix', { count: failureCount })}
        />
      )}
      {warningCount > 0 && (
        <Tag
          tone="warning"
          icon="alert-outline"
          label={t('eligibility.toConfirm', { count: warningCount })}
        />
      )}
    </>
  );
}
