import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { DateField, FormDialog, TextField } from '@/components';
import { listSheetVersions } from '@/domain/cee/sheets';
import { pickRules } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useReferenceData } from '@/sync';

const RULES = pickRules('sheet', ['version', 'validFrom']);

export function CopyVersionDialog({
  source,
  onClose,
}: {
  source: SheetDefinition;
  onClose(): void;
}) {
  const { t } = useTranslation('sheetLibrary');
  const navigation = useNavigation();
  const versions = listSheetVersions(useReferenceData().sheets, source.code);
  const form = useForm({
    rules: RULES,
    validate({ version, validFrom }) {
      const isNameTaken = versions.some(
        (sheet) => sheet.version.toLowerCase() === version?.toLowerCase(),
      );
      const sameStart = versions.find((sheet) => sheet.validFrom === validFrom);
      return {
        version: isNameTaken ? t('version.nameTaken') : undefined,
        validFrom: sameStart && t('version.startTaken', { version: sameStart.version }),
      };
    },
    onSubmit({ version: newVersion, validFrom }) {
      onClose();
      navigation.navigate('SheetCopy', {
        code: source.code,
        version: source.version,
        newVersion,
        validFrom,
      });
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('version.copyTitle', { code: source.code })}
      submitLabel={t('version.continue')}
      width="narrow"
      onClose={onClose}
    >
      <TextField name="version" label={t('version.nameLabel')} autoCapitalize="characters" />
      <DateField name="validFrom" label={t('period.validFrom')} />
    </FormDialog>
  );
}
