import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  getStatusColor,
  Grid,
  Icon,
  KeyValueRow,
  ProgressBar,
  Row,
  Stack,
  StatusChip,
  Text,
  Touchable,
} from '@/components';
import { findDisplaySheet } from '@/domain/cee/sheets';
import { getToday } from '@/domain/dates';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useFormat, useLanguage } from '@/i18n';
import { BatchLink } from '@/screens/batches/sections/BatchLink';
import { GrantSummary } from '@/screens/grants/sections/GrantSummary';
import { useReferenceData } from '@/sync';
import { colors, spacing, statusColors } from '@/theme';

import type { PaymentEntry } from '../hooks/useProjectPayments';

function Note({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

function Side({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text variant="overline" tone="muted" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

function HouseholdSide({ operation, amounts, grant }: PaymentEntry) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const formatDeduction = (amount: string | null) =>
    format.money(amount === null ? null : -Number(amount) || 0);
  const isGrantProvisional = !!grant?.amount && ['draft', 'submitted'].includes(grant.status);

  return (
    <Side title={t('household')}>
      <KeyValueRow label={t('costAmount')} value={format.money(amounts.costAmount)} />
      <KeyValueRow label={t('incentiveAmount')} value={formatDeduction(amounts.incentiveAmount)} />
      <KeyValueRow label={t('grantAmount')} value={formatDeduction(amounts.grantAmount)} />
      <Divider />
      <KeyValueRow
        label={t('householdRemainder')}
        value={format.money(amounts.householdRemainder)}
        isStrong
      />
      {amounts.costAmount === null && <Note>{t('noCost')}</Note>}
      {amounts.costAmount !== null && isGrantProvisional && <Note>{t('provisionalGrant')}</Note>}
      <View style={styles.grant}>
        <GrantSummary operation={operation} />
      </View>
    </Side>
  );
}

function PartySide({ amounts, batch, prices }: PaymentEntry) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  return (
    <Side title={t('party')}>
      <KeyValueRow label={t('ceeValue')} value={format.money(amounts.ceeValue)} />
      <KeyValueRow
        label={t('settledShare')}
        value={format.money(amounts.settledShare)}
        testID="settled-share"
      />
      {amounts.settledShare !== null && (
        <ProgressBar
          label={t('settledShare')}
          progress={Number(amounts.settledShare) / Number(amounts.ceeValue)}
          color={statusColors.paid}
        />
      )}
      {batch ? (
        <Card hasPadding={false} style={styles.batch}>
          <BatchLink batch={batch} />
        </Card>
      ) : (
        <Note>{t(prices ? 'noBatch' : 'noParty')}</Note>
      )}
    </Side>
  );
}

export function PaymentCard({ entry }: { entry: PaymentEntry }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const language = useLanguage();
  const { sheets } = useReferenceData();
  const { id, projectId, sheetCode, signedAt, reference, isRejected } = entry.operation;
  const sheet = findDisplaySheet(sheets, sheetCode, signedAt ?? getToday());
  const status = getPipelineColumn(entry.operation);

  return (
    <Card stripColor={getStatusColor('operation', status)} testID="payment-card">
      <Touchable
        onPress={() => navigation.navigate('OperationEditor', { projectId, operationId: id })}
      >
        <Row>
          <Stack gap="xs" fill>
            <Text variant="strong">{sheet?.details.title[language] ?? sheetCode}</Text>
            <Row gap="sm" wrap>
              <Text variant="detail" tone="muted">
                {[reference, sheetCode].filter(Boolean).join(' · ')}
              </Text>
              <StatusChip kind="operation" status={status} />
            </Row>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Touchable>
      {isRejected && <Note>{t('rejected')}</Note>}
      <Divider />
      <Grid minColumnWidth={280} gap="xxl">
        <HouseholdSide {...entry} />
        <PartySide {...entry} />
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  grant: { marginTop: spacing.sm },
  batch: { backgroundColor: colors.elevated },
});
