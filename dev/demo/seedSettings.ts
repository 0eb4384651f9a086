import type { DevAccount } from '../stack/DevAccount';
import { getDateDaysAgo } from './getDateDaysAgo';

/** Completes the organisation and its contractor, and creates two fictional obligated parties. */
export async function seedSettings(admin: DevAccount) {
  const organisation = await admin.updateRecord('organisation', admin.orgId, {
    address: '14 quai des Ardoisiers',
    postcode: '69007',
    city: 'Lyon',
    phone: '04 65 71 20 30',
    email: 'contact@adret.test',
    rgeNumber: 'QPV/00000',
  });
  const contractorId = String(organisation.defaultContractorId);
  const validFrom = getDateDaysAgo(700);
  await admin.updateRecord('contractor', contractorId, {
    siret: `${organisation.siren}00010`,
    qualifications: [
      { number: 'QPAC/00000', categories: [5, 6], validFrom, validTo: getDateDaysAgo(-420) },
      { number: 'QB/00000', categories: [3, 4], validFrom, validTo: getDateDaysAgo(-35) },
      { number: 'E-E000000', categories: [11, 12, 14], validFrom, validTo: getDateDaysAgo(-300) },
    ],
  });
  const mainParty = await admin.createRecord('obligatedParty', {
    name: 'Énergies du Levant',
    siren: '000000018',
    registryAccountId: '0412OB',
    pricePerMWhc: '7.5',
    precarityPricePerMWhc: '12',
    incentivePricePerMWhc: '6.2',
  });
  const secondParty = await admin.createRecord('obligatedParty', {
    name: 'Combustibles du Ponant',
    siren: '000000026',
    registryAccountId: '1187OB',
    pricePerMWhc: '7.8',
    precarityPricePerMWhc: '11.4',
  });
  return { organisation, contractorId, mainParty, secondParty };
}
