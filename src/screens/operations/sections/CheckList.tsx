import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CriterionResult, OperationWarning } from '@/api/generated/schema';
import { Stack, Text } from '@/components';
import { useRecord } from '@/sync';
import type { Tone } from '@/theme';

import { useCriterionText } from '../hooks/useCriterionText';
import type { LiveEvaluation } from '../hooks/useOperationEvaluator';
import { CheckRow, type CheckLink } from './CheckRow';

interface CheckListProps {
  evaluation: LiveEvaluation;
  acknowledgedWarnings?: readonly string[];
  /** Offered where the value to fix belongs to the project. */
  projectLink?: CheckLink;
}

/** Failures first, then the points to confirm, then what passes. */
export function CheckList({ evaluation, acknowledgedWarnings = [], projectLink }: CheckListProps) {
  const { t } = useTranslation('operations');
  const describeCriterion = useCriterionText(evaluation);
  const { eligibility, warnings } = evaluation.result;
  const failures = eligibility.filter(({ pass }) => !pass);
  const passes = eligibility.filter(({ pass }) => pass);

  function renderCriterion(result: CriterionResult) {
    const { isFixedInProject, ...text } = describeCriterion(result);
    const link = isFixedInProject ? projectLink : undefined;
    return (
      <CheckRow
        key={result.criterion}
        outcome={result.pass ? 'pass' : 'fail'}
        {...{ ...text, link }}
      />
    );
  }

  return (
    <>
      <CheckGroup tone="error" title={t('eligibility.toFix', { count: failures.length })}>
        {failures.map(renderCriterion)}
      </CheckGroup>
      <CheckGroup tone="warning" title={t('eligibility.toConfirm', { count: warnings.length })}>
        {warnings.map((warning) => (
          <WarningRow
            key={warning.code}
            warning={warning}
            isAcknowledged={acknowledgedWarnings.includes(warning.code)}
            projectLink={projectLink}
          />
        ))}
      </CheckGroup>
      <CheckGroup tone="success" title={t('eligibility.passed', { count: passes.length })}>
        {passes.map(renderCriterion)}
      </CheckGroup>
    </>
  );
}

function CheckGroup({
  title,
  tone,
  children,
}: {
  title: string;
  tone: Tone;
  children: ReactNode[];
}) {
  if (children.length === 0) return null;
  return (
    <Stack gap="md">
      <Text variant="overline" tone={tone}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

interface WarningRowProps {
  warning: OperationWarning;
  isAcknowledged: boolean;
  projectLink: CheckLink | undefined;
}

function WarningRow({ warning, isAcknowledged, projectLink }: WarningRowProps) {
  const { t } = useTranslation('operations');
  const navigation = useNavigation();
  const duplicate = useRecord('operation', warning.operationId);
  const duplicateLink = duplicate && {
    label: t('eligibility.openDuplicate'),
    onPress: () =>
      navigation.dispatch(
        StackActions.push('OperationEditor', {
          projectId: duplicate.projectId,
          operationId: duplicate.id,
        }),
      ),
  };

  return (
    <CheckRow
      outcome="warning"
      title={t(`warnings.${warning.code}`)}
      reason={isAcknowledged ? t('eligibility.acknowledged') : undefined}
      link={warning.code === 'construction_year_missing' ? projectLink : duplicateLink}
    />
  );
}
