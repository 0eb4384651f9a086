import { useTranslation } from 'react-i18next';

import type { ReferenceOverride, ReferenceTableName } from '@/api/generated/schema';
import { showToast, useConfirm, type MenuAction } from '@/components';
import { useErrorMessage } from '@/i18n';
import { createId, useRecords, useSubmitMutations, type MutationInput } from '@/sync';

import { getOrigin, type Origin } from '../sections/OriginTag';

type OverrideRow = Pick<ReferenceOverride, 'rowKey' | 'value'>;

/** An organisation's own rows of one reference table. */
export function useTableOverrides(tableName: ReferenceTableName) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const overrides = useRecords('referenceOverride', { tableName });
  const submitMutations = useSubmitMutations();
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const findOverride = (rowKey: string) => overrides.find((override) => override.rowKey === rowKey);

  function toMutation({ rowKey, value }: OverrideRow): MutationInput {
    const entity = 'referenceOverride';
    const id = findOverride(rowKey)?.id;
    return id
      ? { action: 'update', entity, id, fields: { value } }
      : { action: 'create', entity, id: createId(), fields: { tableName, rowKey, value } };
  }

  async function saveRows(...rows: OverrideRow[]) {
    await submitMutations(rows.map(toMutation));
    showToast(t('common:saved'));
  }

  async function removeOverride(id: string, row: string, origin: Origin) {
    const kind = origin === 'modified' ? 'restore' : 'delete';
    const isConfirmed = await confirm({
      title: t(`tables.${kind}Title`, { row }),
      message: t(`tables.${kind}Message`),
      confirmLabel: t(kind === 'restore' ? 'version.restoreConfirm' : 'common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submitMutations([{ action: 'delete', entity: 'referenceOverride', id }]).then(
      () => showToast(t('common:saved')),
      (error: unknown) => showToast(describeError(error), 'error'),
    );
  }

  /** Returns the origin of a row, and the action that undoes the organisation's change, if any. */
  function describeRow(rowKey: string, label: string, isBundled = true) {
    const override = findOverride(rowKey);
    const origin = getOrigin({ isOwn: override !== undefined, isBundled });
    const removalAction: MenuAction | undefined = override && {
      label: t(isBundled ? 'tables.restore' : 'common:actions.delete'),
      icon: isBundled ? 'backup-restore' : 'trash-can-outline',
      isDestructive: true,
      onPress: () => removeOverride(override.id, label, origin),
    };
    return { origin, removalAction };
  }

  return { saveRows, describeRow };
}
