import type { Project } from '@/api/generated/schema';

import { buildSearchIndex, searchProjects, sumProjectCumac } from '.';

const PROJECTS: Partial<Project>[] = [
  { clientName: 'Lefèvre', clientFirstName: 'Éloïse', postcode: '42000', city: 'Saint-Étienne' },
  { clientName: 'D’Œuvre', postcode: '06000', city: 'Nice', phone: '06 39 98 12 34' },
];
const index = buildSearchIndex(PROJECTS as Project[]);

describe('searchProjects', () => {
  it.each([
    ['LEFEVRE', 'Lefèvre'],
    ['eloise lef', 'Lefèvre'],
    ['saint etienne', 'Lefèvre'],
    ["d'oeuvre", 'D’Œuvre'],
    ['06 000', 'D’Œuvre'],
    ['0639981234', 'D’Œuvre'],
  ])('finds "%s"', (query, clientName) => {
    expect(searchProjects(index, query).map((project) => project.clientName)).toEqual([clientName]);
  });

  it('requires every word in the same project', () => {
    expect(searchProjects(index, 'lefevre nice')).toEqual([]);
  });
});

describe('sumProjectCumac', () => {
  it('leaves out rejected operations', () => {
    const operations = [
      { finalCumac: '545400', isRejected: false },
      { finalCumac: '170000', isRejected: true },
    ];
    expect(sumProjectCumac(operations)?.toFixed()).toBe('545400');
  });

  it('has no total while no operation has a volume', () => {
    expect(sumProjectCumac([{ finalCumac: null, isRejected: false }])).toBeNull();
  });
});
