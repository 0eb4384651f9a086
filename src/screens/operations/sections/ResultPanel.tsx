import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Divider,
  EmptyState,
  KeyValueRow,
  Row,
  Stack,
  StatusChip,
  Tag,
  Text,
} from '@/components';
import { getClassPrice, getOperationValue } from '@/domain/batch/amounts';
import type { PartyPrices } from '@/domain/batch/types';
import { isAwaitingWorks } from '@/domain/cee/explanations';
import { useFormat } from '@/i18n';
import { usePermissions, useReferenceData } from '@/sync';

import type { DisplayedResult } from '../hooks/useDisplayedResult';
import { CheckList } from './CheckList';
import { VolumeCard } from './VolumeCard';

interface ResultPanelProps {
  /** Undefined until a sheet is chosen. */
  displayed: DisplayedResult | undefined;
  projectId: string;
  prices: PartyPrices | undefined;
  isEditable: boolean;
}

/** The volume and the live Eligibility panel. */
export function ResultPanel({ displayed, projectId, prices, isEditable }: ResultPanelProps) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();
  const { checkedUntil } = useReferenceData();
  if (!displayed) {
    const texts = { title: t('sheet.chooseTitle'), message: t('sheet.chooseMessage') };
    return <EmptyState illustration="documents" isCompact {...texts} />;
  }

  const { evaluation, status, isExplained, acknowledgedWarnings } = displayed;
  const { result, calculation } = evaluation;
  const projectLink = {
    label: t('editor.openProject'),
    onPress: () => navigation.navigate('ProjectForm', { projectId }),
  };

  return (
    <>
      {result.sheetVersion !== null && (
        <VolumeCard evaluation={evaluation} isExplained={isExplained}>
          {prices && result.finalCumac !== null && (
            <>
              <Divider />
              <KeyValueRow
                isStrong
                label={t('volume.value', {
                  price: format.price(getClassPrice(result.certificateClass, prices)),
                })}
                value={format.money(getOperationValue(result, prices))}
                testID="operation-value"
              />
            </>
          )}
        </VolumeCard>
      )}
      <Stack gap="lg" testID="eligibility-panel">
        <Row gap="sm" wrap>
          <Stack fill>
            <Text variant="heading" role="heading">
              {t('eligibility.title')}
            </Text>
          </Stack>
          {isAwaitingWorks(result) && <Tag tone="info" label={t('eligibility.awaitingWorks')} />}
          <Stack testID="operation-status" aria-live="polite">
            <StatusChip kind="operation" status={status} />
          </Stack>
        </Row>
        <CheckList
          evaluation={evaluation}
          acknowledgedWarnings={acknowledgedWarnings}
          projectLink={isEditable ? projectLink : undefined}
        />
      </Stack>
      <Divider />
      <Text variant="caption" tone="muted">
        {t('volume.checkedUntil', { date: format.date(checkedUntil) })}
      </Text>
      {isAdmin && isEditable && calculation && (
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('volume.editFactors')}
          onPress={() => {
            const { code, version } = calculation.sheet;
            navigation.navigate('SheetFactors', { code, version });
          }}
        />
      )}
    </>
  );
}
