import { createFormatter } from '../format';
import { toInput } from './formValues';
import { pickRules } from './recordRules';

const format = createFormatter('fr');

describe('toInput', () => {
  it.each([
    ['6998.8', '6998,80'],
    ['6998.85', '6998,85'],
    ['7000', '7000'],
  ])('writes the amount %s as "%s"', (value, expected) => {
    expect(toInput(pickRules('settlement', ['amount']).amount, value, format)).toBe(expected);
  });

  it('adds no zero to a price per kWh', () => {
    expect(toInput(pickRules('simulation', ['buyPrice']).buyPrice, '0.2', format)).toBe('0,2');
  });
});
