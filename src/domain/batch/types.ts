import type { ObligatedParty } from '@/api/generated/schema';

/** In euros per MWh cumac. */
export type PartyPrices = Pick<ObligatedParty, 'pricePerMWhc' | 'precarityPricePerMWhc'>;
