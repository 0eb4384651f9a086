import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { MissingRecordScreen } from '@/components';
import type { ScreenProps } from '@/navigation/types';

import { useSheet } from './hooks/useSheet';
import { useSheetDraft } from './hooks/useSheetDraft';
import { AdminGate } from './sections/AdminGate';
import { FactorsSection } from './sections/FactorsSection';
import { SheetDraftScreen } from './sections/SheetDraftScreen';

function FactorsEditor({ sheet, onOpenSheet }: { sheet: SheetDefinition; onOpenSheet(): void }) {
  const { t } = useTranslation('sheetLibrary');
  const state = useSheetDraft(sheet);
  return (
    <SheetDraftScreen
      sheet={sheet}
      state={state}
      menuActions={[
        { label: t('version.open'), icon: 'file-document-outline', onPress: onOpenSheet },
      ]}
    >
      <FactorsSection {...state} />
    </SheetDraftScreen>
  );
}

/** A version's factors alone, for an admin who comes from an operation. */
export function SheetFactorsScreen({ navigation, route }: ScreenProps<'SheetFactors'>) {
  const sheet = useSheet(route.params);
  if (!sheet) return <MissingRecordScreen title={route.params.code} />;
  return (
    <AdminGate>
      <FactorsEditor
        sheet={sheet}
        onOpenSheet={() => navigation.replace('SheetVersion', route.params)}
      />
    </AdminGate>
  );
}
