import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SheetDefinition } from '@/api/generated/schema';
import {
  Banner,
  Card,
  Grid,
  Row,
  ScrollToViewContext,
  Section,
  SelectField,
  Tag,
  Text,
} from '@/components';
import { findDisplaySheet, listSheetCodes } from '@/domain/cee/sheets';
import { getToday } from '@/domain/dates';
import { useRecord, useReferenceData } from '@/sync';
import { spacing } from '@/theme';

import { useSheetText } from '../hooks/useSheetText';

interface SheetSectionProps {
  sheetCode: string;
  /** The version valid on the signature date. */
  version: SheetDefinition | undefined;
  onPick(code: string): void;
}

export function SheetSection({ sheetCode, version, onPick }: SheetSectionProps) {
  const { t } = useTranslation('operations');
  const { localize } = useSheetText(undefined);
  const { sheets } = useReferenceData();
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const today = getToday();
  const choices = listSheetCodes(sheets)
    .flatMap((code) => findDisplaySheet(sheets, code, today) ?? [])
    .map(({ code, details }) => ({ code, title: localize(details.title) }));

  function pickCard(code: string) {
    onPick(code);
    if (viewRef.current) scrollToView(viewRef.current);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Section title={t('sections.sheet')}>
        <SelectField<string>
          name="sheetCode"
          label={t('fields.sheetCode')}
          placeholder={t('fields.sheetPlaceholder')}
          options={choices.map(({ code, title }) => ({ value: code, label: `${code} · ${title}` }))}
          isSearchable
          onChange={(code) => code && onPick(code)}
        />
        {!sheetCode && (
          <Grid minColumnWidth={240} gap="md">
            {choices.map(({ code, title }) => (
              <SheetCard key={code} code={code} title={title} onPress={() => pickCard(code)} />
            ))}
          </Grid>
        )}
        {version && <VersionSummary version={version} />}
      </Section>
    </View>
  );
}

function SheetCard({ code, title, onPress }: { code: string; title: string; onPress(): void }) {
  return (
    <Card onPress={onPress} accessibilityLabel={`${code} · ${title}`} style={styles.card}>
      <Text variant="overline" tone="accent">
        {code}
      </Text>
      <Text variant="label">{title}</Text>
    </Card>
  );
}

function VersionSummary({ version }: { version: SheetDefinition }) {
  const { t } = useTranslation('operations');
  const { localize, describePeriod } = useSheetText(version);
  const isOwnVersion = useRecord('sheet', version.id) !== undefined;
  const { caveat } = version.details;
  return (
    <>
      <Row gap="sm" wrap>
        <Tag tone="info" label={t('sheet.version', { version: version.version })} />
        {isOwnVersion && <Tag tone="accent" icon="pencil-outline" label={t('sheet.ownVersion')} />}
        <Text variant="detail" tone="muted">
          {t('sheet.validity', { period: describePeriod(version) })}
        </Text>
      </Row>
      {caveat && <Banner title={t('sheet.unverified')} message={localize(caveat)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
});
