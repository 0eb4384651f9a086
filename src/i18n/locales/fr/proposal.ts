import type { proposal as english } from '../en/proposal';

export const proposal: typeof english = {
  title: 'Proposition',
  generate: 'Générer le PDF',
  versions: 'Versions',
  chooseVersion: 'Ouvre la liste des versions',
  version: 'Version {{version}}',
  newVersion: 'Nouvelle version',
  validUntil: 'Valable jusqu’au {{date}}',
  preview: 'Aperçu de la version {{version}}',
  saveToFiles: 'Enregistrer',
  status: {
    pending: 'En attente',
    outdated: 'Obsolète',
    expired: 'Expirée',
  },
  outdated:
    'Les coordonnées du client, la toiture ou la simulation ont changé depuis cette version.',
  empty: {
    title: 'Aucune proposition pour l’instant',
    message:
      'Une proposition se génère à partir d’une simulation dont la consommation et le coût sont saisis.',
    readyMessage: 'La simulation est complète : générez le PDF à remettre au client.',
  },
  missing: {
    title: 'Cette version n’a pas été créée',
  },
  progress: {
    title: 'Génération de la proposition',
    opening: 'Ouverture du PDF…',
    waitingTitle: 'En attente du serveur',
    waitingMessage:
      'La demande est enregistrée sur cet appareil et aboutira au retour de la connexion. Vous pouvez quitter cet écran.',
    saving: 'Enregistrement de la simulation',
    numbering: 'Mise en page du document',
    printing: 'Création du PDF',
  },
  printFailed: {
    title: 'Le PDF n’a pas pu être créé',
    message:
      'Cette version est enregistrée. Vérifiez l’espace libre de l’appareil, puis réessayez.',
  },
  previewFailed: {
    title: 'L’aperçu n’a pas pu s’afficher',
    message: 'Vous pouvez tout de même partager ou enregistrer le PDF.',
  },
  uploadFailed: {
    message: 'Le PDF est prêt, mais sa copie n’a pas pu être envoyée au serveur.',
    retry: 'Renvoyer',
  },
};
