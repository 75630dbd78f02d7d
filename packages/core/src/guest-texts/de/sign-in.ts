import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': 'Anmelden',
  'signIn.optional': 'Freiwillig. Bestellen geht auch ohne.',
  'signIn.signedInAs': 'Angemeldet als %{email}',
  'signIn.signedIn': 'Angemeldet',
  'signIn.signOut': 'Abmelden',
  'signIn.email': 'E-Mail-Adresse',
  'signIn.badEmail': 'Bitte eine E-Mail-Adresse eingeben.',
  'signIn.sendCode': 'Code senden',
  'signIn.or': 'oder',
  'signIn.continueWith': 'Weiter mit %{provider}',
  'signIn.code': 'Sechsstelliger Code',
  'signIn.sentTo':
    'Wir haben einen Code an %{email} gesendet. Er gilt 10 Minuten.',
  'signIn.onConsole':
    'Es wurde keine E-Mail gesendet. Der Code für %{email} steht in der Konsole des Servers.',
  'signIn.wrongCode': 'Der Code ist falsch oder abgelaufen.',
  'signIn.resend': 'Neuen Code senden',
  'signIn.resendIn': 'Neuer Code in %{seconds} s',
  'signIn.resent': 'Der neue Code ersetzt den bisherigen.',
  'signIn.otherEmail': 'Andere Adresse verwenden',
  'signIn.providerFailed':
    'Die Anmeldung mit %{provider} hat nicht geklappt. Bitte erneut versuchen.',
};
