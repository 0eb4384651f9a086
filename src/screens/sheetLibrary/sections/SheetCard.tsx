import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SheetDefinition } from '@/api/generated/schema';
import { Card, Icon, IconButton, Row, Stack, Tag, Text, Touchable } from '@/components';
import { isSameSheetVersion } from '@/domain/cee/overlay';
import { isInPeriod } from '@/domain/cee/periods';
import { getToday } from '@/domain/dates';
import { useLanguage } from '@/i18n';
import { useBundledReferenceData, useRecords } from '@/sync';
import { colors, radii, spacing, textColors } from '@/theme';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { CopyVersionDialog } from './CopyVersionDialog';
import { getOrigin, OriginTag } from './OriginTag';

interface VersionRowProps {
  sheet: SheetDefinition;
  isFirst: boolean;
  isLast: boolean;
}

function VersionRow({ sheet, isFirst, isLast }: VersionRowProps) {
  const { t } = useTranslation('sheetLibrary');
  const navigation = useNavigation();
  const { describePeriod } = useSheetText(sheet);
  const isSameVersion = (other: SheetDefinition) => isSameSheetVersion(other, sheet);
  const isOwn = useRecords('sheet').some(isSameVersion);
  const isBundled = useBundledReferenceData().sheets.some(isSameVersion);
  const isCurrent = isInPeriod(getToday(), sheet);
  const { code, version } = sheet;

  return (
    <Touchable
      accessibilityLabel={`${code} ${version}, ${describePeriod(sheet)}`}
      onPress={() => navigation.navigate('SheetVersion', { code, version })}
      style={styles.version}
    >
      <View style={styles.timeline}>
        <View style={[styles.line, !isFirst && styles.visibleLine]} />
        <View style={[styles.dot, isCurrent && styles.currentDot]} />
        <View style={[styles.line, !isLast && styles.visibleLine]} />
      </View>
      <Stack gap="none" fill style={styles.versionTexts}>
        <Row gap="sm" wrap>
          <Text variant="label">{version}</Text>
          {isCurrent && <Tag tone="success" label={t('tags.current')} />}
          <OriginTag origin={getOrigin({ isOwn, isBundled })} />
        </Row>
        <Text variant="detail" tone="muted">
          {describePeriod(sheet)}
        </Text>
      </Stack>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

/** A sheet and the timeline of its versions. `versions` runs from the newest. */
export function SheetCard({ versions }: { versions: readonly SheetDefinition[] }) {
  const { t } = useTranslation('sheetLibrary');
  const language = useLanguage();
  const [isCopying, setIsCopying] = useState(false);
  const [newest] = versions;
  if (!newest) return null;

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Stack gap="none" fill>
          <Text variant="label" tone="accent">
            {newest.code}
          </Text>
          <Text variant="strong">{newest.details.title[language]}</Text>
        </Stack>
        <IconButton
          icon="plus"
          tone="secondary"
          label={t('version.copyTitle', { code: newest.code })}
          onPress={() => setIsCopying(true)}
        />
      </Row>
      <View>
        {versions.map((sheet, index) => (
          <VersionRow
            key={sheet.version}
            sheet={sheet}
            isFirst={index === 0}
            isLast={index === versions.length - 1}
          />
        ))}
      </View>
      {isCopying && <CopyVersionDialog source={newest} onClose={() => setIsCopying(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  version: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: 11 },
  versionTexts: { paddingVertical: spacing.sm },
  timeline: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.border },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
  },
  currentDot: { borderColor: textColors.success, backgroundColor: textColors.success },
});
