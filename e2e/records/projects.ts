import type { CreateFields } from '@/api/records';

import type { DevAccount } from '../../dev/stack/DevAccount';

/** Creates a house in Lyon through the API and returns the record. */
export function createProject(account: DevAccount, fields: Partial<CreateFields<'project'>> = {}) {
  return account.createRecord('project', {
    clientName: 'Dupont',
    address: '12 rue Paul Bert',
    postcode: '69003',
    city: 'Lyon',
    incomeBracket: 'intermediate',
    householdSize: 2,
    constructionYear: 1985,
    ...fields,
  });
}
