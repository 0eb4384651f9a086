import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { showToast, useConfirm } from '@/components';
import { isSameSheetVersion, overlaySheets } from '@/domain/cee/overlay';
import { validateSheet } from '@/domain/cee/sheetValidation';
import {
  endInterruptedVersion,
  hasValidDates,
  type SheetEdits,
} from '@/domain/sheetLibrary/editing';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useErrorMessage } from '@/i18n';
import {
  createId,
  listChangedFields,
  useRecords,
  useReferenceData,
  useSubmitMutations,
  type MutationInput,
} from '@/sync';

import { useChangedOperationCounter } from '../../operations/hooks/useChangedOperationCounter';

function getSheetFields(sheet: SheetDefinition) {
  const {
    code,
    version,
    validFrom,
    validTo,
    params,
    forfaitTable,
    criteria,
    precarityFactors,
    details,
  } = sheet;
  return {
    code,
    version,
    validFrom,
    validTo,
    params,
    forfaitTable,
    criteria,
    precarityFactors,
    details,
  };
}

/** The first edit of a bundled version creates the organisation's own record of it. */
function toMutation(sheet: SheetDefinition, ownSheets: readonly SheetDefinition[]): MutationInput {
  const ownSheet = ownSheets.find((own) => isSameSheetVersion(own, sheet));
  const fields = getSheetFields(sheet);
  if (!ownSheet) return { action: 'create', entity: 'sheet', id: createId(), fields };
  const changes = listChangedFields('sheet', getSheetFields(ownSheet), fields);
  return { action: 'update', entity: 'sheet', id: ownSheet.id, fields: changes };
}

/** The unsaved edits of a sheet version. `isNew` means that `sheet` itself is not saved yet. */
export function useSheetDraft(sheet: SheetDefinition, isNew = false) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const { sheets } = useReferenceData();
  const ownSheets = useRecords('sheet');
  const submitMutations = useSubmitMutations();
  const countChangedOperations = useChangedOperationCounter();
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const [edits, setEdits] = useState<SheetEdits>({});
  const [isSaving, setIsSaving] = useState(false);

  const draft = useMemo(() => ({ ...sheet, ...edits }), [sheet, edits]);
  const isDirty = isNew || JSON.stringify(draft) !== JSON.stringify(sheet);
  const leave = useUnsavedChangesGuard(isDirty);

  const endedVersion = isNew ? endInterruptedVersion(draft, sheets) : undefined;
  // The order matters: the server refuses the new version while the previous one overlaps it.
  const changedSheets = endedVersion ? [endedVersion, draft] : [draft];
  const nextSheets = overlaySheets(sheets, changedSheets);
  const allIssues = hasValidDates(draft) ? validateSheet(draft, nextSheets) : [];
  const isValid = hasValidDates(draft) && allIssues.length === 0;
  // An input with invalid text holds an empty value, and shows its own error.
  const issues = allIssues.filter(({ subject }) => subject !== '');

  async function save() {
    if (!isDirty) return leave();
    if (!isValid) {
      return showToast(
        issues.length > 0 ? t('version.hasIssues') : t('common:form.hasErrors'),
        'error',
      );
    }
    const isConfirmed = await confirm({
      title: t('version.saveTitle', { name: `${draft.code} ${draft.version}` }),
      message: t('version.impact', { count: countChangedOperations(nextSheets) }),
      confirmLabel: t('common:actions.save'),
    });
    if (!isConfirmed) return;
    setIsSaving(true);
    try {
      await submitMutations(changedSheets.map((changed) => toMutation(changed, ownSheets)));
      showToast(t('version.saved'));
      leave();
    } catch (error) {
      showToast(describeError(error), 'error');
      setIsSaving(false);
    }
  }

  return {
    draft,
    edit: (changes: SheetEdits) => setEdits((current) => ({ ...current, ...changes })),
    endedVersion,
    issues,
    isDirty,
    isValid,
    isSaving,
    save,
    leave,
  };
}

export type SheetDraft = ReturnType<typeof useSheetDraft>;

export type SheetSectionProps = Pick<SheetDraft, 'draft' | 'edit' | 'issues'>;
