import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': 'Se connecter',
  'signIn.optional': 'Facultatif. Vous pouvez commander sans compte.',
  'signIn.signedInAs': 'Connecté avec %{email}',
  'signIn.signedIn': 'Connecté',
  'signIn.signOut': 'Se déconnecter',
  'signIn.email': 'Adresse e-mail',
  'signIn.badEmail': 'Saisissez une adresse e-mail.',
  'signIn.sendCode': 'Envoyer le code',
  'signIn.or': 'ou',
  'signIn.continueWith': 'Continuer avec %{provider}',
  'signIn.code': 'Code à six chiffres',
  'signIn.sentTo':
    'Nous avons envoyé un code à %{email}. Il est valable 10 minutes.',
  'signIn.onConsole':
    'Aucun e-mail n’a été envoyé. Le code de %{email} est sur la console du serveur.',
  'signIn.wrongCode': 'Ce code est incorrect ou a expiré.',
  'signIn.resend': 'Envoyer un nouveau code',
  'signIn.resendIn': 'Nouveau code dans %{seconds} s',
  'signIn.resent': 'Le nouveau code remplace le précédent.',
  'signIn.otherEmail': 'Utiliser une autre adresse',
  'signIn.providerFailed': 'La connexion avec %{provider} a échoué. Réessayez.',
};
