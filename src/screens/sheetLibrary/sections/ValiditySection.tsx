import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateInput, Grid, Section } from '@/components';
import { PERIOD_RULES } from '@/domain/sheetLibrary/rules';
import { useRuleMessage } from '@/hooks/useRuleMessage';

import type { SheetSectionProps } from '../hooks/useSheetDraft';

export function ValiditySection({ draft, edit }: SheetSectionProps) {
  const { t } = useTranslation('sheetLibrary');
  const getRuleMessage = useRuleMessage();
  const [focusedName, setFocusedName] = useState<string | null>(null);

  function getInputProps(name: keyof typeof PERIOD_RULES) {
    return {
      label: t(`period.${name}`),
      value: draft[name] ?? '',
      error: focusedName === name ? undefined : getRuleMessage(PERIOD_RULES[name], draft[name]),
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName(null),
    };
  }

  return (
    <Section title={t('version.validity')} description={t('version.validityHint')}>
      <Grid minColumnWidth={180}>
        <DateInput {...getInputProps('validFrom')} onChange={(validFrom) => edit({ validFrom })} />
        <DateInput
          {...getInputProps('validTo')}
          isOptional
          onChange={(validTo) => edit({ validTo: validTo.trim() || null })}
        />
      </Grid>
    </Section>
  );
}
