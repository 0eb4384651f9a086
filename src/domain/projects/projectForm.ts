import type { ReferenceData } from '@/api/generated/schema';

import { proposeIncomeBracket } from '../geography/incomeBrackets';
import { listPostcodeDepartements } from '../geography/postcodes';
import { optional, pickRules, valueRule, type RuleValues } from '../input';

/** In the order of the form, which scrolls to the first invalid field. */
export const PROJECT_RULES = {
  ...pickRules('project', [
    'clientName',
    'clientFirstName',
    'phone',
    'email',
    'address',
    'postcode',
    'city',
  ]),
  // Chosen by the user only where the postcode serves two departements.
  departement: optional(valueRule<string>()),
  ...pickRules('project', [
    'housingType',
    'constructionYear',
    'isMainResidence',
    'householdSize',
    'referenceIncome',
    'incomeBracket',
  ]),
};

export type ProjectValues = RuleValues<typeof PROJECT_RULES>;

/** Derives what follows from the valid fields of the form. */
export function deriveProjectFacts(
  values: Partial<ProjectValues>,
  referenceData: ReferenceData,
  today: string,
) {
  const { postcode = '', householdSize, referenceIncome } = values;
  const candidates = listPostcodeDepartements(referenceData, postcode);
  const departement = candidates.find(
    (candidate) => candidates.length === 1 || candidate.departement.code === values.departement,
  )?.departement;
  const proposal =
    departement && householdSize && referenceIncome
      ? proposeIncomeBracket(referenceData, { departement, householdSize, referenceIncome }, today)
      : undefined;
  return { candidates, departement, proposal };
}

export type ProjectFacts = ReturnType<typeof deriveProjectFacts>;
