import { useTranslation } from 'react-i18next';

import type { ReferenceTableName } from '@/api/generated/schema';
import { recordSchemas } from '@/api/generated/recordSchemas';
import { MissingRecordScreen, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/types';

import { AdminGate } from './sections/AdminGate';
import { GrantTable } from './tables/GrantTable';
import { IncomeTable } from './tables/IncomeTable';
import { SolarTable } from './tables/SolarTable';

function ReferenceTable({ tableName }: { tableName: ReferenceTableName }) {
  if (tableName === 'income') return <IncomeTable />;
  return tableName === 'grant' ? <GrantTable /> : <SolarTable tableName={tableName} />;
}

export function ReferenceTableScreen({ route }: ScreenProps<'ReferenceTable'>) {
  const { t } = useTranslation('sheetLibrary');
  const { tableName } = route.params;
  // A link can name any table.
  if (!recordSchemas.referenceOverride.properties.tableName.enum.includes(tableName)) {
    return <MissingRecordScreen title={t('tables.title')} />;
  }
  return (
    <AdminGate>
      <Screen
        title={t(`tables.names.${tableName}`)}
        subtitle={t(`tables.descriptions.${tableName}`)}
      >
        <ReferenceTable tableName={tableName} />
      </Screen>
    </AdminGate>
  );
}
