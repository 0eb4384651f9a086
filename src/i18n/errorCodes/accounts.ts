import type { ErrorTranslations } from './types';

export const accountsErrors: ErrorTranslations = {
  code_incorrect: {
    en: 'This code is incorrect. Use the one in the latest email.',
    fr: 'Ce code est incorrect. Utilisez celui du dernier e-mail reçu.',
  },
  code_expired: {
    en: 'This code has expired or was already used. Ask for a new one.',
    fr: 'Ce code a expiré ou a déjà servi. Demandez-en un nouveau.',
  },
  code_attempts_exceeded: {
    en: 'Five attempts have failed, so this code no longer works. Ask for a new one.',
    fr: 'Après cinq essais infructueux, ce code n’est plus valable. Demandez-en un nouveau.',
  },
  mail_unavailable: {
    en: 'The email could not be sent. Check the address, then try again.',
    fr: 'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse, puis réessayez.',
  },
  refresh_token_invalid: {
    en: 'Your session has ended. Sign in again.',
    fr: 'Votre session a pris fin. Reconnectez-vous.',
  },
  passkey_invalid: {
    en: 'This passkey was not accepted. You can still sign in with a code.',
    fr: 'Cette clé d’accès n’a pas été acceptée. Vous pouvez toujours vous connecter avec un code.',
  },
  passkey_not_found: {
    en: 'No passkey could be used on this device. Sign in with a code.',
    fr: 'Aucune clé d’accès n’a pu être utilisée sur cet appareil. Connectez-vous avec un code.',
  },
  passkey_not_created: {
    en: 'No passkey was created. This device may already have one, or have no screen lock.',
    fr: 'Aucune clé d’accès n’a été créée. Cet appareil en a peut-être déjà une, ou n’a pas de verrouillage d’écran.',
  },
  organisation_required: {
    en: 'Create or join an organisation first.',
    fr: 'Commencez par créer ou rejoindre une organisation.',
  },
  already_member: {
    en: 'This person is already a member.',
    fr: 'Cette personne est déjà membre.',
  },
  already_invited: {
    en: 'This address has already been invited.',
    fr: 'Cette adresse a déjà été invitée.',
  },
  invitation_expired: {
    en: 'This invitation has expired or was cancelled. Ask for a new one.',
    fr: 'Cette invitation a expiré ou a été annulée. Demandez-en une nouvelle.',
  },
  last_admin: {
    en: 'The organisation needs an admin. Make another member an admin first.',
    fr: 'L’organisation doit garder un administrateur. Nommez d’abord un autre administrateur.',
  },
  image_invalid: {
    en: 'Choose a PNG or JPEG image of 12 megapixels at most.',
    fr: 'Choisissez une image PNG ou JPEG de 12 mégapixels au plus.',
  },
  logo_too_large: {
    en: 'This image is over 10 MB. Choose a smaller one.',
    fr: 'Cette image dépasse 10 Mo. Choisissez-en une plus légère.',
  },
};
