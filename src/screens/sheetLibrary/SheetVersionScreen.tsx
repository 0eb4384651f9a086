import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { Banner, MissingRecordScreen, type MenuAction } from '@/components';
import { copySheetVersion } from '@/domain/sheetLibrary/editing';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { createId, useReferenceData } from '@/sync';

import { useSheet } from './hooks/useSheet';
import { useSheetDraft, type SheetSectionProps } from './hooks/useSheetDraft';
import { useSheetRemoval } from './hooks/useSheetRemoval';
import { AdminGate } from './sections/AdminGate';
import { AmountsSection } from './sections/AmountsSection';
import { CopyVersionDialog } from './sections/CopyVersionDialog';
import { CriteriaSection } from './sections/CriteriaSection';
import { FactorsSection } from './sections/FactorsSection';
import { FileRulesSection } from './sections/FileRulesSection';
import { SheetDraftScreen } from './sections/SheetDraftScreen';
import { ValiditySection } from './sections/ValiditySection';

function SheetSections(props: SheetSectionProps) {
  return (
    <>
      <ValiditySection {...props} />
      <AmountsSection {...props} />
      <FactorsSection {...props} />
      <CriteriaSection {...props} />
      <FileRulesSection details={props.draft.details} />
    </>
  );
}

function VersionEditor({ sheet }: { sheet: SheetDefinition }) {
  const { t } = useTranslation('sheetLibrary');
  const state = useSheetDraft(sheet);
  const removalAction = useSheetRemoval(sheet, () => state.leave());
  const [isCopying, setIsCopying] = useState(false);
  const copyAction: MenuAction = {
    label: t('version.copy'),
    icon: 'content-copy',
    onPress: () => setIsCopying(true),
  };

  return (
    <SheetDraftScreen
      sheet={sheet}
      state={state}
      menuActions={removalAction ? [copyAction, removalAction] : [copyAction]}
    >
      <SheetSections {...state} />
      {isCopying && <CopyVersionDialog source={sheet} onClose={() => setIsCopying(false)} />}
    </SheetDraftScreen>
  );
}

export function SheetVersionScreen({ route }: ScreenProps<'SheetVersion'>) {
  const sheet = useSheet(route.params);
  if (!sheet) return <MissingRecordScreen title={route.params.code} />;
  return (
    <AdminGate>
      <VersionEditor sheet={sheet} />
    </AdminGate>
  );
}

interface CopyEditorProps {
  source: SheetDefinition;
  version: string;
  validFrom: string;
}

function CopyEditor({ source, version, validFrom }: CopyEditorProps) {
  const { t } = useTranslation('sheetLibrary');
  const format = useFormat();
  const { sheets } = useReferenceData();
  const [copy] = useState(() =>
    copySheetVersion(source, sheets, { id: createId(), version, validFrom }),
  );
  const state = useSheetDraft(copy, true);
  const { endedVersion } = state;

  return (
    <SheetDraftScreen sheet={copy} state={state}>
      <Banner
        title={t('version.copyNotice', { source: source.version })}
        message={
          endedVersion &&
          t('version.endsPrevious', {
            version: endedVersion.version,
            date: format.date(endedVersion.validTo),
          })
        }
      />
      <SheetSections {...state} />
    </SheetDraftScreen>
  );
}

export function SheetCopyScreen({ route }: ScreenProps<'SheetCopy'>) {
  const { code, newVersion, validFrom } = route.params;
  const source = useSheet(route.params);
  if (!source) return <MissingRecordScreen title={code} />;
  return (
    <AdminGate>
      <CopyEditor source={source} version={newVersion} validFrom={validFrom} />
    </AdminGate>
  );
}
