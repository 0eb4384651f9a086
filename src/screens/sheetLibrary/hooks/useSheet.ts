import { isSameSheetVersion } from '@/domain/cee/overlay';
import { useReferenceData } from '@/sync';

export function useSheet(key: { code: string; version: string }) {
  return useReferenceData().sheets.find((sheet) => isSameSheetVersion(sheet, key));
}
