import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BracketValues, FactorRule } from '@/api/generated/schema';
import { ActionMenu, Button, Card, Grid, Row, Section, Text } from '@/components';
import { createFactorRule } from '@/domain/cee/sheetEditing';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';
import type { FieldRule } from '@/domain/input';
import { hasValidDates } from '@/domain/sheetLibrary/editing';
import { removeItem, replaceItem } from '@/domain/sheetLibrary/lists';
import { AMOUNT_RULE, FACTOR_RULE } from '@/domain/sheetLibrary/rules';
import { useLanguage } from '@/i18n';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { useConditionsText } from '../hooks/useConditionsText';
import type { SheetSectionProps } from '../hooks/useSheetDraft';
import { CardHeading } from './CardHeading';
import { DecimalCell } from './DecimalCell';
import { FactorRuleDialog } from './FactorRuleDialog';
import { IssueBanner } from './IssueBanner';

interface BracketCellsProps {
  values: BracketValues;
  rule: FieldRule<string>;
  isFactor?: boolean;
  onChange(values: BracketValues): void;
}

function BracketCells({ values, rule, isFactor, onChange }: BracketCellsProps) {
  const { t } = useTranslation();
  return (
    <Grid minColumnWidth={116} gap="md">
      {INCOME_BRACKETS.map((bracket) => (
        <DecimalCell
          key={bracket}
          label={t(`incomeBracket.${bracket}`)}
          rule={rule}
          isFactor={isFactor}
          value={values[bracket]}
          onChange={(value) => onChange({ ...values, [bracket]: value })}
        />
      ))}
    </Grid>
  );
}

export function FactorsSection({ draft, edit, issues }: SheetSectionProps) {
  const { t } = useTranslation('sheetLibrary');
  const language = useLanguage();
  const { describePeriod } = useSheetText(draft);
  const describeConditions = useConditionsText(draft);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const savedRules = draft.precarityFactors;
  // Without a rule every factor is 1. That rule is shown, and stored once the admin changes it.
  const defaultRule = createFactorRule(draft);
  const rules = savedRules.length === 0 && hasValidDates(draft) ? [defaultRule] : savedRules;

  function setRule(index: number, rule: FactorRule) {
    edit({
      precarityFactors: index < rules.length ? replaceItem(rules, index, rule) : [...rules, rule],
    });
  }

  return (
    <Section title={t('factors.title')} description={t('factors.description')}>
      {rules.map((rule, index) => (
        <Card key={index} testID="factor-rule">
          <CardHeading
            title={rule.label[language]}
            details={[describePeriod(rule), describeConditions(rule.conditions)]}
          >
            <ActionMenu
              label={t('factors.ruleActions', { rule: rule.label[language] })}
              title={rule.label[language]}
              actions={[
                {
                  label: t('factors.edit'),
                  icon: 'pencil-outline',
                  onPress: () => setEditedIndex(index),
                },
                {
                  label: t('factors.remove'),
                  icon: 'trash-can-outline',
                  isDestructive: true,
                  disabled: savedRules.length === 0,
                  onPress: () => edit({ precarityFactors: removeItem(savedRules, index) }),
                },
              ]}
            />
          </CardHeading>
          <BracketCells
            values={rule.factors}
            rule={FACTOR_RULE}
            isFactor
            onChange={(factors) => setRule(index, { ...rule, factors })}
          />
          {rule.additions && (
            <>
              <Text variant="detail" tone="muted">
                {t('factors.additions')}
              </Text>
              <BracketCells
                values={rule.additions}
                rule={AMOUNT_RULE}
                onChange={(additions) => setRule(index, { ...rule, additions })}
              />
            </>
          )}
          <IssueBanner issues={issues} path={`precarityFactors.${index}`} />
        </Card>
      ))}
      {savedRules.length > 0 && (
        <Row>
          <Button
            variant="secondary"
            icon="plus"
            label={t('factors.add')}
            onPress={() => setEditedIndex(rules.length)}
          />
        </Row>
      )}
      {editedIndex !== null && (
        <FactorRuleDialog
          title={t(editedIndex < rules.length ? 'factors.edit' : 'factors.add')}
          sheet={draft}
          rule={rules[editedIndex] ?? defaultRule}
          onApply={(rule) => setRule(editedIndex, rule)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
