import { emailRule, pickRules } from '../input';

export const SIGN_IN_RULES = { email: emailRule() };

export const ORGANISATION_CREATION_RULES = pickRules('organisation', ['name', 'siren']);

export const ORGANISATION_RULES = pickRules('organisation', [
  'name',
  'siren',
  'rgeNumber',
  'address',
  'postcode',
  'city',
  'phone',
  'email',
]);

export const DEFAULTS_RULES = pickRules('organisation', [
  'buyPrice',
  'buyPriceDate',
  'sellPrice',
  'sellPriceDate',
  'panelWp',
  'systemLossPct',
  'proposalValidityDays',
]);

export const INVITATION_RULES = pickRules('invitation', ['email', 'role']);

export const MEMBER_RULES = pickRules('member', ['role']);

export const MAX_LOGO_BYTE_COUNT = 10 * 1024 * 1024;
