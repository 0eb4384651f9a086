import { useTranslation } from 'react-i18next';

import { useSyncStatusField } from '@/sync';
import type { Tone } from '@/theme';

import type { IconName } from '../basics/Icon';

const APPEARANCES = {
  up_to_date: { icon: 'cloud-check-outline', tone: 'success' },
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning' },
  needs_attention: { icon: 'alert-circle-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** How the sync status reads, wherever it is shown. */
export function useSyncPresentation() {
  const { t } = useTranslation('sync');
  const state = useSyncStatusField('state');
  const isOnline = useSyncStatusField('isOnline');
  const pendingCount = useSyncStatusField('pendingCount');
  const failedCount = useSyncStatusField('failedCount');

  const kind: keyof typeof APPEARANCES = state === 'offline' && isOnline ? 'unreachable' : state;
  const title = t(`states.${kind}`);
  const count = failedCount || pendingCount;
  const countLabel =
    count > 0 ? t(failedCount > 0 ? 'failedCount' : 'pendingCount', { count }) : '';
  const status = countLabel ? `${title}, ${countLabel}` : title;
  return {
    ...APPEARANCES[kind],
    kind,
    title,
    /** The number of refused edits if there are any, otherwise of pending ones. */
    count,
    countLabel,
    accessibilityLabel: t('indicatorLabel', { status }),
  };
}
