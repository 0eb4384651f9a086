import type { components } from '@/api/generated/schema';

type Schemas = components['schemas'];

export type Batch = Schemas['Batch'];
export type BatchStatus = Schemas['BatchStatus'];
export type Contractor = Schemas['Contractor'];
export type GrantApplication = Schemas['GrantApplication'];
export type ObligatedParty = Schemas['ObligatedParty'];
/** The rules of this directory need none of the fields that the cache keeps on disk. */
export type Operation = Omit<Schemas['Operation'], 'eligibility' | 'snapshot'>;
export type OperationSnapshot = Schemas['OperationSnapshot'];
export type OperationStatus = Schemas['OperationStatus'];
export type Project = Schemas['Project'];
export type Settlement = Schemas['Settlement'];

/** In euros per MWh cumac. */
export type PartyPrices = Pick<ObligatedParty, 'pricePerMWhc' | 'precarityPricePerMWhc'>;
