import Big from 'big.js';
import dayjs from 'dayjs';
import 'dayjs/locale/fr';

import { isIsoDate, toParisDate } from '../dates';

export type Language = 'fr' | 'en';
export type Formatter = ReturnType<typeof createFormatter>;

type Numeric = Big | number | string | null | undefined;
type DateText = string | null | undefined;

export const MISSING_VALUE = '—';

const NO_BREAK_SPACE = '\u00A0';
const SEPARATORS = {
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

function toBig(value: Numeric): Big | null {
  if (value === null || value === undefined || value === '') return null;
  return typeof value === 'number' && !Number.isFinite(value) ? null : new Big(value);
}

// Intl.NumberFormat reads a decimal string as a float on Hermes, which misrounds cents.
function formatDecimal(value: Big, language: Language, maxDecimals: number, minDecimals: number) {
  const { group, decimal } = SEPARATORS[language];
  const rounded = value.round(Math.max(maxDecimals, minDecimals), Big.roundHalfUp);
  const [integer = '', digits = ''] = rounded.abs().toFixed().split('.');
  const fraction = digits.padEnd(minDecimals, '0');
  const sign = rounded.lt(0) ? '−' : '';
  return sign + integer.replace(/\B(?=(\d{3})+$)/g, group) + (fraction && decimal + fraction);
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Each function returns `MISSING_VALUE` for a missing or non-finite value. */
export function createFormatter(language: Language) {
  const isFrench = language === 'fr';

  function formatNumber(value: Numeric, maxDecimals = 0, minDecimals = 0, suffix = '') {
    const decimal = toBig(value);
    if (!decimal) return MISSING_VALUE;
    return formatDecimal(decimal, language, maxDecimals, minDecimals) + suffix;
  }

  function formatQuantity(value: Numeric, unit: string, maxDecimals = 0, minDecimals = 0) {
    return formatNumber(value, maxDecimals, minDecimals, NO_BREAK_SPACE + unit);
  }

  function formatEuros(value: Numeric, maxDecimals: number, minDecimals: number) {
    if (isFrench) return formatQuantity(value, '€', maxDecimals, minDecimals);
    return formatNumber(value, maxDecimals, minDecimals).replace(/\d/, '€$&');
  }

  function formatTime(value: DateText, template: string) {
    if (!value) return MISSING_VALUE;
    const text = dayjs(value).locale(language).format(template);
    return isFrench ? text.replace(/(^| )1 /, '$11er ') : text;
  }

  /** An instant is shown as its date in Paris, where the scheme's deadlines apply. */
  function formatDate(value: DateText, template: string) {
    return formatTime(value && !isIsoDate(value) ? toParisDate(value) : value, template);
  }

  function formatMonth(monthIndex: number, template: string) {
    return dayjs(new Date(2000, monthIndex)).locale(language).format(template);
  }

  return {
    number: (value: Numeric, maxDecimals = 0, minDecimals = 0) =>
      formatNumber(value, maxDecimals, minDecimals),
    /** For a text input: unrounded, and without the English comma that would read as a decimal. */
    editableNumber: (value: number | string) =>
      new Big(value).toFixed().replace('.', SEPARATORS[language].decimal),
    quantity: formatQuantity,
    money: (value: Numeric, decimals = 2) => formatEuros(value, decimals, decimals),
    price: (value: Numeric) => formatEuros(value, 4, 2),
    percent: (value: Numeric, maxDecimals = 0) =>
      formatNumber(value, maxDecimals, 0, isFrench ? `${NO_BREAK_SPACE}%` : '%'),
    kwhCumac: (value: Numeric) => formatQuantity(value, 'kWh cumac'),
    mwhCumac: (kilowattHours: Numeric) =>
      formatQuantity(toBig(kilowattHours)?.div(1000), 'MWh cumac', 1),
    date: (date: DateText) => formatDate(date, 'D MMM YYYY'),
    numericDate: (date: DateText) => formatDate(date, 'DD/MM/YYYY'),
    longDate: (date: DateText) => capitalize(formatDate(date, 'dddd D MMMM YYYY')),
    /** `month` is YYYY-MM. */
    month: (month: string) => capitalize(formatTime(`${month}-01`, 'MMMM YYYY')),
    /** `monthIndex` is 0 for January. */
    monthName: (monthIndex: number) => capitalize(formatMonth(monthIndex, 'MMMM')),
    shortMonth: (monthIndex: number) => formatMonth(monthIndex, 'MMM'),
    time: (instant: DateText) => formatTime(instant, 'HH:mm'),
    dateTime: (instant: DateText) =>
      formatTime(instant, isFrench ? 'D MMM YYYY [à] HH:mm' : 'D MMM YYYY, HH:mm'),
    /** Groups a SIREN or a SIRET. */
    siren: (digits: string | null | undefined) =>
      digits
        ? digits
            .replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ')
            .trim()
            .replace(/ /g, NO_BREAK_SPACE)
        : MISSING_VALUE,
  };
}
