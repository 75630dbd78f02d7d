import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': 'Atrás',
  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.done': 'Listo',
  'common.retry': 'Reintentar',
  'common.loading': 'Cargando',
  'common.clearSearch': 'Borrar búsqueda',
  'common.noConnection': 'Sin conexión',
  'common.tooSlow': 'El servidor tarda demasiado',
  'common.tooOften':
    'Demasiados intentos. Vuelve a intentarlo en %{minutes} min.',
  'common.failed': 'Algo salió mal',
  'common.more': 'Uno más de %{name}',
  'common.fewer': 'Uno menos de %{name}',
  'common.table': 'Mesa %{label}',
  'common.total': 'Total',
  'refused.paid':
    'La cuenta de esta mesa ya está pagada. Pregunta al camarero.',
  'refused.billVoid':
    'La mesa se ha reabierto, así que esta cuenta ya no es válida.',
  'refused.billChanged': 'La cuenta ha cambiado. Revisa el nuevo total.',
  'refused.charging':
    'Se está cobrando una tarjeta en esta mesa. Inténtalo de nuevo en un momento.',
  'refused.mail':
    'No se ha podido enviar el código. Puedes pedir sin iniciar sesión.',
  'refused.server':
    'El sistema del restaurante no puede hacerlo ahora. Inténtalo de nuevo o pregunta al camarero.',
  'tab.menu': 'Carta',
  'tab.cart': 'Carrito',
  'tab.table': 'Mi mesa',
  'status.new': 'Enviado',
  'status.preparing': 'En preparación',
  'status.ready': 'Listo',
  'status.served': 'Servido',
  'status.cancelled': 'Cancelado',
};
