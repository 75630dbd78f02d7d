import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': 'تسجيل الدخول',
  'signIn.optional': 'اختياري. يمكنك الطلب من دونه.',
  'signIn.signedInAs': 'تم تسجيل الدخول باسم %{email}',
  'signIn.signedIn': 'تم تسجيل الدخول',
  'signIn.signOut': 'تسجيل الخروج',
  'signIn.email': 'البريد الإلكتروني',
  'signIn.badEmail': 'أدخل عنوان بريد إلكتروني.',
  'signIn.sendCode': 'إرسال الرمز',
  'signIn.or': 'أو',
  'signIn.continueWith': 'المتابعة باستخدام %{provider}',
  'signIn.code': 'رمز من ستة أرقام',
  'signIn.sentTo': 'أرسلنا رمزًا إلى %{email}. وهو صالح لمدة 10 دقائق.',
  'signIn.onConsole':
    'لم يُرسَل أي بريد. رمز %{email} موجود في وحدة تحكم الخادم.',
  'signIn.wrongCode': 'الرمز غير صحيح أو انتهت صلاحيته.',
  'signIn.resend': 'إرسال رمز جديد',
  'signIn.resendIn': 'رمز جديد بعد %{seconds} ث',
  'signIn.resent': 'الرمز الجديد يحل محل السابق.',
  'signIn.otherEmail': 'استخدام عنوان آخر',
  'signIn.providerFailed':
    'تعذّر تسجيل الدخول باستخدام %{provider}. حاول مرة أخرى.',
};
