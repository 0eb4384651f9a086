import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  or: 'ou',
  showcase: {
    title: 'De la toiture au certificat',
    description:
      'Études solaires, dossiers CEE et lots au même endroit, même sur un chantier sans réseau.',
  },
  signedOut: {
    expired:
      'Votre session a expiré. Reconnectez-vous : vos modifications non envoyées sont toujours sur cet appareil.',
    membership_revoked:
      'Vous ne faites plus partie de cette organisation. Ses données ont été effacées de cet appareil.',
    account_deleted: 'Votre compte a été supprimé.',
  },
  email: {
    title: 'Connexion',
    description: 'Aucun mot de passe à retenir : vous recevez un code par e-mail.',
    label: 'Adresse e-mail',
    placeholder: 'nom@entreprise.fr',
    submit: 'Recevoir un code',
    usePasskey: 'Utiliser une clé d’accès',
    hasCode: 'J’ai déjà un code',
    firstTime: 'Nouveau sur Adret ? Votre compte est créé à votre première connexion.',
  },
  code: {
    title: 'Consultez vos e-mails',
    description: 'Saisissez le code à 6 chiffres envoyé à {{email}}. Il est valable 10 minutes.',
    label: 'Code de connexion',
    submit: 'Se connecter',
    resend: 'Recevoir un nouveau code',
    resendIn: 'Nouveau code dans {{duration}}',
    resent: 'Un nouveau code a été envoyé',
    changeEmail: 'Changer d’adresse',
  },
  failure: {
    rateLimited: 'Trop de tentatives',
    wait: 'Vous pourrez réessayer dans {{duration}}.',
    unreachable: 'Vérifiez votre connexion, puis réessayez.',
    timeout: 'Il n’a pas répondu en 15 secondes.',
  },
  passkeyOffer: {
    title: 'Connectez-vous plus vite',
    description:
      'Créez une clé d’accès sur cet appareil. Vous pourrez aussi le faire plus tard, dans les réglages.',
    unlock: 'Connexion par empreinte, visage ou code de l’appareil',
    noCode: 'Plus de code à attendre par e-mail',
    private: 'Vos données biométriques ne quittent jamais l’appareil',
    skip: 'Plus tard',
  },
  setup: {
    welcome: 'Bienvenue',
    checking: 'Recherche de vos invitations…',
    title: 'Créez votre organisation',
    description: 'Vous en serez l’administrateur et pourrez ensuite inviter vos collègues.',
    create: 'Créer l’organisation',
    invitedTitle: 'Une invitation vous attend',
    invitedDescription: 'Rejoignez votre équipe, ou créez votre propre organisation.',
    invitedBy: 'De la part de {{email}}',
    role: 'Rôle : {{role}}',
    join: 'Rejoindre',
    joinNamed: 'Rejoindre {{name}}',
    signedInAs: 'Compte : {{email}}',
    askForInvitation:
      'Votre entreprise utilise déjà Adret ? Demandez à un administrateur d’inviter {{email}}.',
    check: 'Rechercher une invitation',
    noInvitation: 'Aucune invitation pour {{email}}',
    checkFailed: 'Vos invitations n’ont pas pu être chargées',
    deleteMessage: 'Votre compte et ses clés d’accès seront définitivement supprimés.',
  },
};
