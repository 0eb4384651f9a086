import { useTranslation } from 'react-i18next';

import {
  Banner,
  Grid,
  NumberField,
  PillField,
  Section,
  SwitchField,
  TextField,
} from '@/components';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';

import type { ProjectFormState } from '../hooks/useProjectForm';

const HOUSING_TYPES = ['house', 'apartment'] as const;

export function ClientFields() {
  const { t } = useTranslation('projects');
  // These are the client's details, so the device must not offer its owner's.
  return (
    <Section title={t('form.client')}>
      <Grid maxColumnCount={2}>
        <TextField
          name="clientName"
          hasNextInput
          label={t('fields.clientName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          name="clientFirstName"
          hasNextInput
          label={t('fields.clientFirstName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          name="phone"
          hasNextInput
          label={t('fields.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        <TextField
          name="email"
          hasNextInput
          label={t('fields.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
      </Grid>
    </Section>
  );
}

export function DwellingFields({ facts, proposeBracket }: ProjectFormState) {
  const { t } = useTranslation(['projects', 'common']);
  const exception =
    facts.candidates.length > 1 && facts.candidates.find(({ communes }) => communes.length > 0);

  return (
    <Section title={t('form.dwelling')}>
      <TextField name="address" hasNextInput label={t('fields.address')} autoComplete="off" />
      <Grid minColumnWidth={140}>
        <TextField
          name="postcode"
          hasNextInput
          label={t('fields.postcode')}
          inputMode="numeric"
          autoComplete="off"
          onChange={(postcode) => proposeBracket({ postcode })}
        />
        <TextField name="city" label={t('fields.city')} autoCapitalize="words" autoComplete="off" />
      </Grid>
      {exception && (
        <PillField
          name="departement"
          label={t('fields.departement')}
          isOptional={false}
          hint={t('form.departementHint', {
            communes: exception.communes.join(', '),
            departement: exception.departement.name,
          })}
          options={facts.candidates.map(({ departement: { code, name } }) => ({
            value: code,
            label: `${name} (${code})`,
          }))}
          onChange={(departement) => proposeBracket({ departement })}
        />
      )}
      <Grid>
        <PillField
          name="housingType"
          label={t('fields.housingType')}
          options={HOUSING_TYPES.map((value) => ({
            value,
            label: t(`common:housingType.${value}`),
          }))}
        />
        <NumberField
          name="constructionYear"
          label={t('fields.constructionYear')}
          hint={t('form.constructionYearHint')}
          isInteger
        />
      </Grid>
      <SwitchField name="isMainResidence" label={t('fields.isMainResidence')} />
    </Section>
  );
}

export function HouseholdFields({ form, facts, proposeBracket, chooseBracket }: ProjectFormState) {
  const { t } = useTranslation(['projects', 'common']);
  const { proposal } = facts;
  const isProposalApplied = proposal && proposal.bracket === form.parsed.incomeBracket;

  return (
    <Section title={t('form.household')}>
      <Grid>
        <NumberField
          name="householdSize"
          hasNextInput
          label={t('fields.householdSize')}
          isInteger
          onChange={(householdSize) => proposeBracket({ householdSize })}
        />
        <NumberField
          name="referenceIncome"
          label={t('fields.referenceIncome')}
          hint={t('form.referenceIncomeHint')}
          unit="€"
          onChange={(referenceIncome) => proposeBracket({ referenceIncome })}
        />
      </Grid>
      <PillField
        name="incomeBracket"
        label={t('fields.incomeBracket')}
        hint={
          isProposalApplied ? t('form.bracketProposed', { year: proposal.tableYear }) : undefined
        }
        options={INCOME_BRACKETS.map((value) => ({
          value,
          label: t(`common:incomeBracket.${value}`),
        }))}
        onChange={chooseBracket}
      />
      {proposal && !isProposalApplied && (
        <Banner
          tone="warning"
          message={t('form.bracketDiffers', {
            year: proposal.tableYear,
            bracket: t(`common:incomeBracket.${proposal.bracket}`),
          })}
          action={{ label: t('form.applyBracket'), onPress: () => chooseBracket(proposal.bracket) }}
        />
      )}
    </Section>
  );
}
