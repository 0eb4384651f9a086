import type { grants as english } from '../en/grants';

export const grants: typeof english = {
  title: 'MaPrimeRénov’',
  estimate: {
    title: 'Aide estimée',
    upTo: 'Aide estimée, au plus',
    none: 'Pas d’aide',
    pending: 'Pas encore d’estimation',
    summary: 'Estimation MaPrimeRénov’',
    checkedUntil: 'Règles vérifiées jusqu’au {{date}}.',
    flatAmount: 'Forfait',
    eligibleExpense: 'Dépense éligible, plafonnée à {{ceiling}}',
    cap: 'Écrêtement : {{rate}} × {{expense}} − {{premium}} de prime CEE',
    isCapped:
      'L’aide et la prime CEE ne peuvent dépasser ensemble {{rate}} de la dépense éligible : le forfait est donc écrêté.',
    isIncomplete:
      'Le coût des travaux ou la prime CEE manque : l’un comme l’autre peut réduire l’aide.',
    rulesDate:
      'Règles pour un dépôt le {{date}}, vérifiées jusqu’au {{checkedUntil}}. Pour les propriétaires, sur demande déposée avant les travaux.',
  },
  refusals: {
    not_funded: 'MaPrimeRénov’ ne finance pas ce geste seul.',
    no_rules: 'Les montants à cette date de dépôt ne sont pas connus.',
    measure_ended: 'Ce geste n’est financé que pour les demandes déposées jusqu’au {{date}}.',
    conditions_unmet: 'Ces travaux ne remplissent pas les conditions du geste.',
    income: 'Cette catégorie de revenus ne reçoit pas d’aide pour ce geste.',
    not_main_residence: 'Le logement doit être une résidence principale.',
    building_age:
      'Le logement doit avoir au moins {{minYears}} ans. L’ANAH peut y déroger en cas de dépose d’une chaudière au fioul et de sa cuve.',
    missing_field: 'Renseignez « {{field}} » pour estimer l’aide.',
    other_sheet_required: 'Ce geste n’est financé qu’avec {{codes}}.',
  },
  application: {
    title: 'Demande MaPrimeRénov’',
    add: 'Suivre une demande',
    edit: 'Modifier la demande',
    saveFirst: 'Enregistrez l’opération pour suivre sa demande.',
    number: 'Numéro de dossier',
    numbered: 'Dossier {{number}}',
    unnumbered: 'Dossier',
    status: 'Statut',
    submittedAt: 'Date de dépôt',
    submittedAtHint: 'Les travaux ne peuvent commencer qu’après cette date.',
    amount: 'Montant de l’aide',
    amountHint: 'Estimation : {{amount}}',
    paidAt: 'Date de versement',
    submittedOn: 'Déposée le {{date}}',
    paidOn: 'Versée le {{date}}',
    paidBeforeSubmission: 'Le versement ne peut pas précéder le dépôt',
    saved: 'Demande enregistrée',
    delete: 'Supprimer la demande',
    deleteTitle: 'Supprimer cette demande ?',
    deleteMessage:
      'Son numéro, son statut et son montant seront retirés de l’opération. Le dossier de l’ANAH n’est pas modifié.',
    deleted: 'Demande supprimée',
  },
};
