import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, createOfflineError, toApiError } from '@/api/ApiError';
import type { LoadCurveSummary } from '@/api/generated/schema';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/platform/services';
import type { PickedFile } from '@/platform/types';
import { useSyncStatusField } from '@/sync';

const MAX_FILE_COUNT = 60;
const MAX_TOTAL_BYTES = 10 * 1024 * 1024;

// Android reports a CSV file under any of the first five types, depending on where it is stored.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const FIELD_PATTERN = /^files\[(\d+)\](?:\.lines\[(\d+)\])?$/;

function checkLimits(files: readonly PickedFile[]): void {
  const byteCount = files.reduce((total, file) => total + file.byteCount, 0);
  if (files.length > MAX_FILE_COUNT || byteCount > MAX_TOTAL_BYTES) {
    const message = `${files.length} files of ${byteCount} bytes exceed the import limits`;
    throw new ApiError({ code: 'load_curve_too_large', message });
  }
}

export function useLoadCurveImport(onImported: (summary: LoadCurveSummary) => void) {
  const { t } = useTranslation('simulation');
  const describeError = useErrorMessage();
  const { apiClient, filePicker } = useServices();
  const isOnline = useSyncStatusField('isOnline');

  const upload = useMutation({
    async mutationFn(files: PickedFile[]) {
      checkLimits(files);
      if (!isOnline) throw createOfflineError();
      return apiClient.solar.summariseLoadCurve(files);
    },
    onSuccess: onImported,
  });

  const picking = useMutation({
    mutationFn: () => filePicker.pickFiles({ mimeTypes: MIME_TYPES, allowsMultiple: true }),
    onSuccess(files) {
      if (files.length > 0) upload.mutate(files);
    },
  });

  function describeFailure(error: Error) {
    const field = toApiError(error).fieldErrors[0]?.field ?? '';
    const [, fileIndex, line] = FIELD_PATTERN.exec(field) ?? [];
    const name = upload.variables?.[Number(fileIndex)]?.name;
    const location = line ? t('linky.fileAndLine', { name, line }) : name;
    return { title: location ?? t('linky.failed'), message: describeError(error) };
  }

  const error = picking.error ?? upload.error;
  return {
    isOnline,
    isImporting: picking.isPending || upload.isPending,
    failure: error && describeFailure(error),
    pickAndImport: () => picking.mutate(),
  };
}
