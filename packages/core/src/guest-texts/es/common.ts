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
  'common.tooOften': 'Demasiados intentos. Espera un minuto.',
  'common.failed': 'Algo salió mal',
  'common.more': 'Uno más de %{name}',
  'common.fewer': 'Uno menos de %{name}',
  'common.table': 'Mesa %{label}',
  'common.total': 'Total',
  'tab.menu': 'Carta',
  'tab.cart': 'Carrito',
  'tab.table': 'Mi mesa',
  'status.new': 'Enviado',
  'status.preparing': 'En preparación',
  'status.ready': 'Listo',
  'status.served': 'Servido',
  'status.cancelled': 'Cancelado',
};
