export const signIn = {
  'signIn.title': 'Sign in',
  'signIn.optional': 'Optional. You can order without it.',
  'signIn.signedInAs': 'Signed in as %{email}',
  'signIn.signedIn': 'Signed in',
  'signIn.signOut': 'Sign out',
  'signIn.email': 'Email address',
  'signIn.badEmail': 'Enter an email address.',
  'signIn.sendCode': 'Send code',
  'signIn.or': 'or',
  'signIn.continueWith': 'Continue with %{provider}',
  'signIn.code': 'Six-digit code',
  'signIn.sentTo': 'We sent a code to %{email}. It works for 10 minutes.',
  'signIn.onConsole':
    'No mail was sent. The code for %{email} is on the server’s console.',
  'signIn.wrongCode': 'That code is wrong or has expired.',
  'signIn.resend': 'Send a new code',
  'signIn.resendIn': 'New code in %{seconds} s',
  'signIn.resent': 'A new code replaces the last one.',
  'signIn.otherEmail': 'Use another address',
  'signIn.providerFailed':
    'Signing in with %{provider} did not work. Try again.',
};
