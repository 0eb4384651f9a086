import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Divider,
  EmptyState,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  SearchBar,
  Section,
  Stack,
} from '@/components';
import { listSheetCodes, listSheetVersions } from '@/domain/cee/sheets';
import { matchesSearch } from '@/domain/input';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat, useLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useReferenceData } from '@/sync';

import { AdminGate } from './sections/AdminGate';
import { SheetCard } from './sections/SheetCard';

const TABLES = [
  { tableName: 'income', icon: 'wallet-outline' },
  { tableName: 'grant', icon: 'hand-coin-outline' },
  { tableName: 'yield', icon: 'white-balance-sunny' },
  { tableName: 'orientation', icon: 'compass-outline' },
  { tableName: 'monthly', icon: 'calendar-month-outline' },
] as const;

function SheetList() {
  const { t } = useTranslation('sheetLibrary');
  const language = useLanguage();
  const { sheets } = useReferenceData();
  const [query, setQuery] = useState('');
  const matchingSheets = sheets.filter(({ code, details }) =>
    matchesSearch(query, code, details.title[language]),
  );
  const codes = listSheetCodes(matchingSheets);

  return (
    <Section title={t('sheets')}>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('search')} />
      <Stack gap="md">
        {codes.map((code) => (
          <SheetCard key={code} versions={listSheetVersions(sheets, code).reverse()} />
        ))}
      </Stack>
      {codes.length === 0 && <EmptyState illustration="search" title={t('noMatch')} isCompact />}
    </Section>
  );
}

export function SheetLibraryScreen({ navigation }: ScreenProps<'SheetLibrary'>) {
  const { t } = useTranslation('sheetLibrary');
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const { checkedUntil } = useReferenceData();

  const tableList = (
    <Section title={t('tables.title')}>
      <Card hasPadding={false}>
        {TABLES.map(({ tableName, icon }, index) => (
          <Fragment key={tableName}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icon}
              title={t(`tables.names.${tableName}`)}
              subtitle={t(`tables.descriptions.${tableName}`)}
              onPress={() => navigation.navigate('ReferenceTable', { tableName })}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );

  return (
    <AdminGate>
      <Screen title={t('title')} subtitle={t('checkedUntil', { date: format.date(checkedUntil) })}>
        <ScrollContent>
          {!isWide && tableList}
          <Row gap="xxl" align="flex-start">
            <Stack style={styles.sheets}>
              <SheetList />
            </Stack>
            {isWide && <Stack style={styles.tables}>{tableList}</Stack>}
          </Row>
        </ScrollContent>
      </Screen>
    </AdminGate>
  );
}

const styles = StyleSheet.create({
  sheets: { flex: 4 },
  tables: { flex: 3 },
});
