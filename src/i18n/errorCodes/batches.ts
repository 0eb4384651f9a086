import type { ErrorTranslations } from './types';

export const batchesErrors: ErrorTranslations = {
  batch_changed: {
    en: 'The batch changed in the meantime. Check the new figures, then confirm again.',
    fr: 'Le lot a changé entre-temps. Vérifiez les nouveaux chiffres, puis confirmez à nouveau.',
  },
  batch_not_closable: {
    en: 'Some operations must be fixed or removed before the batch can be closed.',
    fr: 'Des opérations doivent être corrigées ou retirées avant de clôturer le lot.',
  },
  batch_not_closed: {
    en: 'The batch must be closed first.',
    fr: 'Le lot doit d’abord être clôturé.',
  },
  batch_not_exported: {
    en: 'An editor must export this file first.',
    fr: 'Un éditeur doit d’abord exporter ce fichier.',
  },
  operation_filed: {
    en: 'The operation is filed. Withdraw the filing before changing its obligated party.',
    fr: 'L’opération est transmise. Annulez la transmission avant de changer d’obligé.',
  },
  operation_not_batchable: {
    en: 'An operation is no longer eligible, or already belongs to another batch or party.',
    fr: 'Une opération n’est plus éligible, ou appartient déjà à un autre lot ou à un autre obligé.',
  },
  operation_not_fileable: {
    en: 'Filing needs an eligible operation, an obligated party and confirmed warnings.',
    fr: 'La transmission exige une opération éligible, un obligé et des avertissements confirmés.',
  },
  party_mismatch: {
    en: 'The operation is in another party’s batch. Remove it from that batch first.',
    fr: 'L’opération est dans le lot d’un autre obligé. Retirez-la d’abord de ce lot.',
  },
  settlement_voided: {
    en: 'This settlement has already been voided.',
    fr: 'Ce règlement a déjà été annulé.',
  },
};
