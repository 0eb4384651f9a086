import { emailRule, pickRules } from '../input';

export const SIGN_IN_RULES = { email: emailRule() };

export const ORGANISATION_CREATION_RULES = pickRules('organisation', ['name', 'siren']);
