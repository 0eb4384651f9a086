import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sauvegarde du serveur',
  loading: 'Vérification…',
  offline: 'Connectez-vous à Internet pour voir son état.',
  failed: 'Son état n’a pas pu être lu.',
  refresh: 'Vérifier à nouveau la sauvegarde',
  state: {
    healthy: 'À jour',
    archive_failing: 'En échec',
    backup_overdue: 'En retard',
    not_configured: 'Non configurée',
  },
  advice: {
    archive_failing:
      'Les dernières modifications ne sont pas archivées. Prévenez la personne qui gère votre serveur.',
    backup_overdue:
      'Aucune sauvegarde récente n’a abouti. Prévenez la personne qui gère votre serveur.',
    not_configured:
      'La sauvegarde continue est inactive. Prévenez la personne qui gère votre serveur.',
  },
  lastArchive: 'Dernier archivage : {{time}}',
  lastBackup: 'Dernière sauvegarde : {{time}}',
};
