import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, KeyValueRow, Row, Stack, Tag, Text } from '@/components';
import type { Calculation } from '@/domain/cee/evaluateOperation';
import type { VolumeTerm } from '@/domain/cee/volume';
import { useFormat } from '@/i18n';

import type { LiveEvaluation } from '../hooks/useOperationEvaluator';
import { useSheetText } from '../hooks/useSheetText';
import { FactorExplanation } from './FactorExplanation';

const MAX_DECIMALS = 4;

interface VolumeCardProps {
  evaluation: LiveEvaluation;
  /** False when the figures were frozen from inputs that have changed since. */
  isExplained?: boolean;
  children?: ReactNode;
}

/** base × factor = final, with each operand spelled out. */
export function VolumeCard({ evaluation, isExplained = true, children }: VolumeCardProps) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const { result, input } = evaluation;
  const calculation = isExplained ? evaluation.calculation : undefined;
  const addition = calculation?.appliedFactor.addition ?? '0';
  const isUnmatched = calculation?.volume.status === 'unmatched';

  return (
    <Card testID="volume-card">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="overline" tone="muted">
          {t(input.operation.signedAt ? 'volume.title' : 'volume.estimate')}
        </Text>
        <Tag
          tone={result.certificateClass === 'precarity' ? 'info' : 'secondary'}
          label={t(`volume.class.${result.certificateClass}`)}
        />
      </Row>
      {result.finalCumac === null ? (
        <Text tone="secondary">{t(isUnmatched ? 'volume.unmatched' : 'volume.incomplete')}</Text>
      ) : (
        <>
          <Text variant="figure">
            {format.number(result.finalCumac)}
            <Text variant="detail" tone="muted">{` ${t('volume.unit')}`}</Text>
          </Text>
          <Divider />
          <Stack gap="xs">
            {calculation && <VolumeTerms calculation={calculation} />}
            <KeyValueRow
              label={t('volume.base')}
              value={format.number(result.baseCumac, MAX_DECIMALS)}
              testID="base-cumac"
            />
            <KeyValueRow
              label={t('volume.factor')}
              value={`× ${format.number(result.precarityFactor, MAX_DECIMALS)}`}
              testID="precarity-factor"
            />
            {Number(addition) > 0 && (
              <KeyValueRow
                label={t('volume.addition')}
                value={`+ ${format.number(addition, MAX_DECIMALS)}`}
              />
            )}
            <KeyValueRow
              label={t('volume.final')}
              value={`= ${format.number(result.finalCumac)}`}
              tone="accent"
              testID="final-cumac"
            />
          </Stack>
        </>
      )}
      {calculation && <FactorExplanation evaluation={evaluation} calculation={calculation} />}
      {children}
    </Card>
  );
}

function VolumeTerms({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const { sheet, volume, parameters } = calculation;
  const text = useSheetText(sheet);
  if (volume.status !== 'computed') return null;

  function describeTerm(term: VolumeTerm): string {
    if ('quantityField' in term) return text.getFieldLabel(term.quantityField);
    const { table, row } = term;
    const zone = row.valueByZone ? [t('volume.zone', { zone: parameters.values.climateZone })] : [];
    return [text.localize(table.label), ...text.listRowTraits(table, row), ...zone].join(' · ');
  }

  return volume.terms.map((term, index) => (
    <Row key={index} justify="space-between" align="baseline">
      <Stack fill>
        <Text variant="caption" tone="muted">
          {describeTerm(term)}
        </Text>
      </Stack>
      <Text variant="caption" tone="secondary">
        {(index > 0 ? '× ' : '') + format.number(term.value, MAX_DECIMALS)}
      </Text>
    </Row>
  ));
}
