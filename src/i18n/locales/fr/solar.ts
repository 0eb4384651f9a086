import type { solar as english } from '../en/solar';

export const solar: typeof english = {
  roof: 'Toiture',
  drawRoof: 'Dessiner la toiture',
  editRoof: 'Modifier le toit',
  viewRoof: 'Voir en 3D',
  faceCount_one: '{{count}} pan',
  faceCount_other: '{{count}} pans',
  zoneCount_one: '{{count}} zone d’ombre',
  zoneCount_other: '{{count}} zones d’ombre',
  openSimulation: 'Ouvrir la simulation',
  proposals: 'Propositions',
  noRoof: {
    title: 'Commencez par la toiture',
    message:
      'La simulation et la proposition seront disponibles dès qu’un pan de toiture portera des panneaux.',
    viewerMessage:
      'Aucune toiture n’a encore été dessinée pour ce chantier : il n’y a donc pas de simulation.',
  },
};
