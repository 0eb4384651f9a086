import { useTranslation } from 'react-i18next';

import { Icon, Row, Stack, Text } from '@/components';
import type { Calculation } from '@/domain/cee/evaluateOperation';
import { listMissedRules } from '@/domain/cee/explanations';
import { useFormat } from '@/i18n';

import type { LiveEvaluation } from '../hooks/useOperationEvaluator';
import { useSheetText } from '../hooks/useSheetText';

interface FactorExplanationProps {
  evaluation: LiveEvaluation;
  calculation: Calculation;
}

/** Says which rule gave the factor, and which conditions a higher one lacks. */
export function FactorExplanation({ evaluation, calculation }: FactorExplanationProps) {
  const { t } = useTranslation(['operations', 'common']);
  const format = useFormat();
  const { localize, describeCondition } = useSheetText(calculation.sheet);
  const bracket = evaluation.input.project.incomeBracket;
  const appliedRule = calculation.appliedFactor.rule;
  const missedRules = listMissedRules(calculation, bracket, evaluation.engagementDate);

  return (
    <Stack gap="sm" testID="factor-explanation">
      {appliedRule && (
        <Row gap="sm" align="flex-start">
          <Icon name="trending-up" size={18} tone="success" />
          <Text variant="detail" tone="success">
            {t('volume.appliedRule', {
              rule: localize(appliedRule.label),
              bracket: t(`common:incomeBracket.${bracket}`),
            })}
          </Text>
        </Row>
      )}
      {missedRules.map(({ rule, unmetConditions }, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="lightbulb-on-outline" size={18} tone="info" />
          <Stack gap="xs" fill>
            <Text variant="detail" tone="info">
              {t('volume.missedRule', {
                rule: localize(rule.label),
                factor: format.number(rule.factors[bracket], 4),
              })}
            </Text>
            {unmetConditions.map(describeCondition).map((condition) => (
              <Text key={condition} variant="detail" tone="secondary">
                {condition}
              </Text>
            ))}
          </Stack>
        </Row>
      ))}
      {!appliedRule && missedRules.length === 0 && (
        <Text variant="detail" tone="muted">
          {t('volume.noRule')}
        </Text>
      )}
    </Stack>
  );
}
