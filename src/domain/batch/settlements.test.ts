import { isDuplicateSettlement } from './settlements';

const settlement = {
  amount: '600.00',
  paidAt: '2027-01-11',
  reference: 'VIR 42',
  voidReason: null,
};

it('detects the same payment typed differently', () => {
  const payment = { amount: '600', paidAt: '2027-01-11', reference: 'vir42' };

  expect(isDuplicateSettlement(payment, [settlement])).toBe(true);
});

it.each([{ amount: '601' }, { paidAt: '2027-01-12' }, { reference: 'VIR 43' }])(
  'accepts a payment that differs by %j',
  (difference) => {
    expect(isDuplicateSettlement({ ...settlement, ...difference }, [settlement])).toBe(false);
  },
);

it('ignores a voided settlement', () => {
  expect(isDuplicateSettlement(settlement, [{ ...settlement, voidReason: 'Typo' }])).toBe(false);
});
