import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Departement, IncomeBracket } from '@/api/generated/schema';
import { Card, Icon, IconBadge, Row, Stack, Text } from '@/components';
import { getToday } from '@/domain/dates';
import { INCOME_BRACKETS, listIncomeCeilings } from '@/domain/geography/incomeBrackets';
import { useFormat } from '@/i18n';
import { useReferenceData } from '@/sync';
import { colors, radii, spacing } from '@/theme';

export function ClimateZoneSummary({ departement }: { departement?: Departement }) {
  const { t } = useTranslation('projects');
  return (
    <Row testID="climate-zone">
      <IconBadge name="thermometer" tone={departement ? 'accent' : 'muted'} />
      <Stack gap="none" fill>
        <Text variant="heading">
          {departement ? t('zone', { zone: departement.climateZone }) : t('fields.climateZone')}
        </Text>
        <Text variant="detail" tone="muted">
          {departement ? `${departement.name} (${departement.code})` : t('form.zoneHint')}
        </Text>
      </Stack>
    </Row>
  );
}

interface IncomeCeilingsCardProps {
  departement?: Departement;
  householdSize?: number;
  bracket?: IncomeBracket;
}

/** Lets the user ask the client which range applies, without the tax notice at hand. */
export function IncomeCeilingsCard({
  departement,
  householdSize,
  bracket,
}: IncomeCeilingsCardProps) {
  const { t } = useTranslation(['projects', 'common']);
  const format = useFormat();
  const referenceData = useReferenceData();
  const table =
    departement && householdSize
      ? listIncomeCeilings(referenceData, departement, householdSize, getToday())
      : undefined;

  return (
    <Card>
      <Stack gap="none">
        <Text variant="strong">
          {table ? t('form.ceilings', { year: table.tableYear }) : t('form.ceilingsTitle')}
        </Text>
        <Text variant="detail" tone="muted">
          {table ? t('personCount', { count: householdSize }) : t('form.ceilingsHint')}
        </Text>
      </Stack>
      {table && (
        <Stack gap="none" style={styles.rows}>
          {INCOME_BRACKETS.map((name) => (
            <Row
              key={name}
              justify="space-between"
              gap="sm"
              wrap
              style={[styles.row, name === bracket && styles.selected]}
            >
              <Row gap="xs">
                <Text variant="label" tone={name === bracket ? 'accent' : 'primary'}>
                  {t(`common:incomeBracket.${name}`)}
                </Text>
                {name === bracket && <Icon name="check" size={16} tone="accent" />}
              </Row>
              <Text variant="detail" tone="secondary">
                {name === 'high'
                  ? t('form.above', { amount: format.money(table.ceilings.intermediate, 0) })
                  : t('form.upTo', { amount: format.money(table.ceilings[name], 0) })}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.sm },
  row: { padding: spacing.sm, borderRadius: radii.panel },
  selected: { backgroundColor: colors.accentTint },
});
