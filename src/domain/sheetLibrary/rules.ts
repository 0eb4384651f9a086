import { decimalRule, pickRules } from '../input';

const MAX_SHEET_DECIMAL = 999_999_999;

export const FACTOR_RULE = decimalRule({ maximum: MAX_SHEET_DECIMAL, maxDecimals: 4 });

/** Two decimals, so that "90,900" is refused rather than read as 90.9. */
export const AMOUNT_RULE = decimalRule({ maximum: MAX_SHEET_DECIMAL, maxDecimals: 2 });

export const PERIOD_RULES = pickRules('sheet', ['validFrom', 'validTo']);

export const MAX_TEXT_LENGTH = 400;
