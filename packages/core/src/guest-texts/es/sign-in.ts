import type { Area } from '../catalogue';
import type { signIn as english } from '../en/sign-in';

export const signIn: Area<typeof english> = {
  'signIn.title': 'Iniciar sesión',
  'signIn.optional': 'Opcional. Puedes pedir sin hacerlo.',
  'signIn.signedInAs': 'Sesión iniciada como %{email}',
  'signIn.signedIn': 'Sesión iniciada',
  'signIn.signOut': 'Cerrar sesión',
  'signIn.email': 'Correo electrónico',
  'signIn.badEmail': 'Escribe una dirección de correo.',
  'signIn.sendCode': 'Enviar código',
  'signIn.or': 'o',
  'signIn.continueWith': 'Continuar con %{provider}',
  'signIn.code': 'Código de seis dígitos',
  'signIn.sentTo':
    'Hemos enviado un código a %{email}. Vale durante 10 minutos.',
  'signIn.onConsole':
    'No se ha enviado ningún correo. El código de %{email} está en la consola del servidor.',
  'signIn.wrongCode': 'El código es incorrecto o ha caducado.',
  'signIn.resend': 'Enviar otro código',
  'signIn.resendIn': 'Nuevo código en %{seconds} s',
  'signIn.resent': 'El nuevo código sustituye al anterior.',
  'signIn.otherEmail': 'Usar otra dirección',
  'signIn.providerFailed':
    'No se pudo iniciar sesión con %{provider}. Inténtalo de nuevo.',
};
