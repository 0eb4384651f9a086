import { getProposalFileName, sortProposals } from './proposalVersions';

test('a pending version comes before the numbered ones', () => {
  const proposals = [2, null, 10].map((version) => ({
    version,
    createdAt: '2027-01-11T08:00:00Z',
  }));

  expect(sortProposals(proposals).map(({ version }) => version)).toEqual([null, 10, 2]);
});

test.each([
  ['D’Hérouville / Fils', 'etude-solaire-d-herouville-fils-v3.pdf'],
  ['../<b>', 'etude-solaire-b-v3.pdf'],
  ['李', 'etude-solaire-v3.pdf'],
])('the file of %s is %s', (clientName, expected) => {
  expect(getProposalFileName(clientName, 3)).toBe(expected);
});
