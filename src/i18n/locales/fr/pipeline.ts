import type { pipeline as english } from '../en/pipeline';

export const pipeline: typeof english = {
  title: 'Suivi',
  columns: 'Opérations par statut',
  volumeUnit: 'MWhc',
  unpriced_one: '{{count}} n’a pas encore d’obligé : sa valeur n’est pas comptée.',
  unpriced_other: '{{count}} n’ont pas encore d’obligé : leur valeur n’est pas comptée.',
  descriptions: {
    draft: 'Incomplètes, ou avec un critère non rempli',
    eligible: 'Prêtes à être transmises ou mises en lot',
    filed: 'Transmises à leur obligé, pas encore en lot',
    batched: 'Dans un lot ouvert, clôturé ou exporté',
    validated: 'Validées, en attente de règlement',
    paid: 'Dans un lot entièrement réglé',
    rejected: 'Rejetées, à corriger et renvoyer',
  },
  emptyColumn: 'Aucune opération à cette étape',
  emptyTitle: 'Rien à suivre pour l’instant',
  emptyMessage:
    'Les opérations CEE ajoutées à un chantier apparaissent ici, du brouillon au paiement.',
  emptyAction: 'Voir les chantiers',
  actions: {
    deadlines: {
      title: 'Échéances de dépôt',
      caption: 'sous 60 jours',
      empty: 'Aucune opération n’est à déposer sous 60 jours.',
    },
    qualifications: {
      title: 'RGE à renouveler',
      caption: 'sous 60 jours',
      empty: 'Aucune qualification n’expire sous 60 jours.',
    },
    balances: {
      title: 'Soldes dus',
      caption: 'sur les lots clôturés',
      empty: 'Tous les lots clôturés sont réglés.',
    },
    grants: {
      title: 'MaPrimeRénov’',
      caption: 'en attente de l’ANAH',
      empty: 'Aucune demande n’attend de décision ou de versement.',
    },
    emptyTitle: 'Rien à traiter',
    expiresOn: 'Expire le {{date}}',
    submittedOn: 'déposée le {{date}}',
  },
  filing: {
    action: 'Transmettre à l’obligé',
    submit: 'Transmettre',
    date: 'Date de transmission',
    warnings: 'À confirmer avant la transmission',
    acknowledge: 'J’ai vérifié ces points',
    acknowledgeError: 'Confirmez ces points pour transmettre l’opération',
    noParty: 'Un administrateur doit d’abord ajouter un obligé dans les réglages.',
    done: 'Opération transmise',
    withdraw: 'Annuler la transmission',
    withdrawn: 'Transmission annulée',
  },
  case: {
    title: 'Dossier CEE',
    filedOn: 'Transmise à {{party}} le {{date}}',
    notFiled: 'Pas encore transmise à l’obligé.',
    needsEligibility: 'Elle pourra être transmise quand tous les critères seront remplis.',
    saveFirst: 'Enregistrez d’abord vos modifications.',
    deadlineMessage:
      'Une opération doit être déposée au PNCEE moins de 12 mois après son achèvement.',
    original: 'Opération rejetée qu’elle remplace',
    copy: 'Reprise',
  },
};
