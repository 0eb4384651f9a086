import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisation',
  synchronise: 'Synchroniser',
  synchronised: 'Synchronisation terminée',
  indicatorLabel: 'Synchronisation : {{status}}',
  pendingMark: 'Pas encore envoyé',
  pendingCount_one: '{{count}} modification en attente',
  pendingCount_other: '{{count}} modifications en attente',
  failedCount_one: '{{count}} modification refusée',
  failedCount_other: '{{count}} modifications refusées',
  states: {
    up_to_date: 'À jour',
    syncing: 'Synchronisation',
    offline: 'Hors ligne',
    unreachable: 'Serveur injoignable',
    needs_attention: 'À vérifier',
  },
  shortStates: {
    up_to_date: 'À jour',
    syncing: 'En cours',
    offline: 'Hors ligne',
    unreachable: 'Hors ligne',
    needs_attention: 'À vérifier',
  },
  explanations: {
    up_to_date: 'Votre équipe voit toutes vos modifications, et vous voyez les siennes.',
    syncing: 'Vous pouvez continuer à travailler pendant l’échange des modifications.',
    offline:
      'Vous pouvez continuer à travailler. Vos modifications sont enregistrées sur cet appareil et partiront au retour du réseau.',
    unreachable:
      'Vous pouvez continuer à travailler. Vos modifications sont enregistrées sur cet appareil et Adret réessaie automatiquement.',
    needs_attention:
      'Certaines de vos modifications n’ont pas été appliquées. Votre saisie est conservée ci-dessous.',
  },
  lastSynced: 'Synchronisé le {{time}}',
  download: {
    title: 'Préparation de l’appareil',
    message:
      'Les chantiers de votre organisation sont téléchargés pour vous permettre de travailler sans réseau.',
    essential: 'Chantiers et réglages',
    remaining: 'Opérations, toitures et lots',
    count: '{{received}} sur {{total}}',
    pausedTitle: 'Téléchargement en pause',
    pausedMessage: 'Il reprendra là où il s’est arrêté dès que le serveur sera joignable.',
    failedTitle: 'Le téléchargement s’est arrêté',
    unreadableTitle: 'Les données de cet appareil sont illisibles',
    signOut: 'Se déconnecter',
    backgroundTitle: 'Premier téléchargement en cours',
    backgroundMessage:
      'Vous pouvez commencer à travailler. Les listes et les totaux restent incomplets jusqu’à la fin.',
  },
  device: {
    title: 'Disponible hors ligne',
    description:
      'Ces données se consultent et se modifient sans réseau. La clôture d’un lot, les exports et l’import de fichiers demandent une connexion.',
    project: 'Chantiers',
    operation: 'Opérations',
    batch: 'Lots',
    proposal: 'Propositions',
  },
  invalidFields: 'À vérifier : {{fields}}',
  pending: {
    title: 'En attente d’envoi',
    description:
      'Ces modifications sont déjà visibles sur cet appareil. Elles partiront dans cet ordre.',
  },
  failed: {
    title: 'Modifications refusées',
    description:
      'Les données gardent les valeurs du serveur. Réessayez ou abandonnez chaque modification.',
    open: 'Ouvrir',
    openLabel: 'Ouvrir {{name}}',
    retryLabel: 'Réessayer la modification de {{name}}',
    allEdits: 'Toutes les modifications refusées',
    retryAll: 'Tout réessayer',
    discard: 'Abandonner',
    discardLabel: 'Abandonner la modification de {{name}}',
    discardAll: 'Tout abandonner',
    discardTitle_one: 'Abandonner cette modification ?',
    discardTitle_other: 'Abandonner {{count}} modifications ?',
    discardMessage: 'Votre saisie sera définitivement effacée de cet appareil.',
    recordDeleted: 'Un collègue a supprimé cet élément avant l’envoi de votre modification.',
    batchClosed:
      'Le lot a été clôturé avant l’envoi de votre modification : elle n’a pas été appliquée.',
    bannerTitle_one: 'Une de vos modifications n’a pas été appliquée',
    bannerTitle_other: '{{count}} de vos modifications n’ont pas été appliquées',
    review: 'Voir votre saisie',
  },
};
