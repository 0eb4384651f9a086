import type { payments as english } from '../en/payments';

export const payments: typeof english = {
  emptyTitle: 'Aucun paiement à suivre',
  emptyMessage:
    'Les primes, les aides et les règlements apparaissent ici dès que le chantier a une opération.',
  ceeValue: 'Valeur CEE',
  settledShare: 'Réglé par l’obligé',
  received: 'CEE réglés',
  costAmount: 'Coût des travaux',
  incentiveAmount: 'Prime CEE',
  grantAmount: 'MaPrimeRénov’',
  householdRemainder: 'Reste à charge',
  partial: 'Inconnu pour certaines opérations',
  household: 'Côté ménage',
  party: 'Côté obligé',
  noParty: 'Choisissez un obligé sur l’opération pour voir sa valeur.',
  noCost: 'Saisissez le coût sur l’opération pour voir le reste à charge.',
  noBatch: 'Pas encore dans un lot.',
  provisionalGrant: 'MaPrimeRénov’ n’est pas encore accordée : ce montant peut changer.',
  rejected: 'Rejetée, elle ne compte pas dans les totaux.',
};
