import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': '登录',
  'signIn.optional': '可选，不登录也能点餐。',
  'signIn.signedInAs': '已登录：%{email}',
  'signIn.signedIn': '已登录',
  'signIn.signOut': '退出登录',
  'signIn.email': '电子邮箱',
  'signIn.badEmail': '请输入电子邮箱地址。',
  'signIn.sendCode': '发送验证码',
  'signIn.or': '或',
  'signIn.continueWith': '使用 %{provider} 继续',
  'signIn.code': '六位验证码',
  'signIn.sentTo': '验证码已发送至 %{email}，10 分钟内有效。',
  'signIn.onConsole': '未发送邮件。%{email} 的验证码显示在服务器控制台上。',
  'signIn.wrongCode': '验证码错误或已过期。',
  'signIn.resend': '重新发送验证码',
  'signIn.resendIn': '%{seconds} 秒后可重新发送',
  'signIn.resent': '新验证码已取代上一个。',
  'signIn.otherEmail': '换一个邮箱',
  'signIn.providerFailed': '无法使用 %{provider} 登录，请重试。',
};
