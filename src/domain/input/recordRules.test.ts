import { createFormatter } from '../format';
import { listChangedNames, toInputs } from './formValues';
import { hasValidLuhnChecksum } from './identifiers';
import { pickRules } from './recordRules';

const rules = pickRules('project', [
  'clientName',
  'postcode',
  'email',
  'householdSize',
  'referenceIncome',
  'housingType',
]);

describe('pickRules', () => {
  it.each([
    ['clientName', '  Dupont\t', 'Dupont'],
    ['clientName', 'Du\u0000pont', 'Du pont'],
    ['postcode', '06 000', '06000'],
    ['email', ' Marie.Dupont@Example.FR ', 'marie.dupont@example.fr'],
    ['email', '  ', null],
    ['householdSize', '3', 3],
    ['referenceIncome', '17 363,50', '17363.5'],
    ['referenceIncome', '0', '0'],
  ] as const)('parses the %s %j', (name, input, value) => {
    expect(rules[name].parse(input)).toEqual({ value });
  });

  it.each([
    ['clientName', ' ', { errorCode: 'required' }],
    ['clientName', 'x'.repeat(201), { errorCode: 'tooLong', limit: 200 }],
    ['postcode', '6900', { errorCode: 'digitCount', limit: 5 }],
    ['email', 'marie@example', { errorCode: 'email' }],
    ['householdSize', '0', { errorCode: 'minimum', limit: 1 }],
    ['householdSize', '2,5', { errorCode: 'integer', limit: 0 }],
    ['referenceIncome', '-1', { errorCode: 'minimum', limit: 0 }],
    ['housingType', 'boat', { errorCode: 'required' }],
  ] as const)('refuses the %s %j', (name, input, expected) => {
    expect(rules[name].parse(input)).toEqual(expected);
  });

  it.each(['35,000', '35.000'])('refuses the amount %s instead of reading it as 35', (input) => {
    expect(rules.referenceIncome.parse(input)).toEqual({ errorCode: 'decimalCount', limit: 2 });
  });

  it('starts a new record with the defaults of the contract', () => {
    expect(toInputs(rules, {}, createFormatter('fr'))).toMatchObject({
      clientName: '',
      housingType: 'house',
    });
  });
});

describe('listChangedNames', () => {
  it('ignores another spelling of the same value', () => {
    const before = { referenceIncome: '12500', householdSize: '2' };
    const after = { referenceIncome: '12 500,00', householdSize: '3' };
    expect(listChangedNames(rules, before, after)).toEqual(['householdSize']);
  });
});

describe('hasValidLuhnChecksum', () => {
  it.each([
    ['552081317', true],
    ['552081318', false],
    ['55208131766522', true],
  ])('checks %s', (digits, expected) => {
    expect(hasValidLuhnChecksum(digits)).toBe(expected);
  });
});
