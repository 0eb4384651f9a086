import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { showToast, useConfirm, type MenuAction } from '@/components';
import { isSameSheetVersion } from '@/domain/cee/overlay';
import { validateSheetRemoval } from '@/domain/cee/sheetValidation';
import { useErrorMessage } from '@/i18n';
import {
  useBundledReferenceData,
  useRecords,
  useReferenceData,
  useSubmitMutations,
  useSyncEngine,
} from '@/sync';

import { useChangedOperationCounter } from '../../operations/hooks/useChangedOperationCounter';
import { useDataIssueMessage } from '../../operations/hooks/useDataIssueMessage';

/** The action that removes the organisation's own record of `sheet`, if it has one. */
export function useSheetRemoval(sheet: SheetDefinition, leave: () => void): MenuAction | undefined {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const { sheets } = useReferenceData();
  const bundledSheets = useBundledReferenceData().sheets;
  const ownSheet = useRecords('sheet').find((own) => isSameSheetVersion(own, sheet));
  const { records } = useSyncEngine();
  const submitMutations = useSubmitMutations();
  const countChangedOperations = useChangedOperationCounter();
  const confirm = useConfirm();
  const describeIssue = useDataIssueMessage();
  const describeError = useErrorMessage();
  const bundledSheet = bundledSheets.find((bundled) => isSameSheetVersion(bundled, sheet));
  const kind = bundledSheet ? 'restore' : 'delete';

  async function removeSheet(own: SheetDefinition) {
    const [issue] = validateSheetRemoval(own, sheets, bundledSheets, records.list('operation'));
    if (issue) return showToast(describeIssue(issue), 'error');
    const otherSheets = sheets.filter((other) => !isSameSheetVersion(other, own));
    const count = countChangedOperations(
      bundledSheet ? [...otherSheets, bundledSheet] : otherSheets,
    );
    const isConfirmed = await confirm({
      title: t(`version.${kind}Title`, { name: `${own.code} ${own.version}` }),
      message: `${t(`version.${kind}Message`)} ${t('version.impact', { count })}`,
      confirmLabel: bundledSheet ? t('version.restoreConfirm') : t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leave();
    try {
      await submitMutations([{ action: 'delete', entity: 'sheet', id: own.id }]);
      showToast(t(`version.${kind}d`));
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  return (
    ownSheet && {
      label: t(`version.${kind}`),
      icon: bundledSheet ? 'backup-restore' : 'trash-can-outline',
      isDestructive: true,
      onPress: () => removeSheet(ownSheet),
    }
  );
}
