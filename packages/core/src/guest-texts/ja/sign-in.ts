import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': 'ログイン',
  'signIn.optional': '任意です。ログインしなくても注文できます。',
  'signIn.signedInAs': '%{email} でログイン中',
  'signIn.signedIn': 'ログイン中',
  'signIn.signOut': 'ログアウト',
  'signIn.email': 'メールアドレス',
  'signIn.badEmail': 'メールアドレスを入力してください。',
  'signIn.sendCode': 'コードを送信',
  'signIn.or': 'または',
  'signIn.continueWith': '%{provider} で続行',
  'signIn.code': '6桁のコード',
  'signIn.sentTo': '%{email} にコードを送信しました。有効期限は10分です。',
  'signIn.onConsole':
    'メールは送信されていません。%{email} のコードはサーバーのコンソールに表示されています。',
  'signIn.wrongCode': 'コードが違うか、有効期限が切れています。',
  'signIn.resend': 'コードを再送信',
  'signIn.resendIn': '%{seconds}秒後に再送信できます',
  'signIn.resent': '新しいコードを発行しました。前のコードは使えません。',
  'signIn.otherEmail': '別のアドレスを使う',
  'signIn.providerFailed':
    '%{provider} でログインできませんでした。もう一度お試しください。',
};
