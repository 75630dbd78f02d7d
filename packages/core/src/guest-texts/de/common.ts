import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': 'Zurück',
  'common.cancel': 'Abbrechen',
  'common.close': 'Schließen',
  'common.done': 'Fertig',
  'common.retry': 'Erneut versuchen',
  'common.loading': 'Wird geladen',
  'common.clearSearch': 'Suche löschen',
  'common.noConnection': 'Keine Verbindung',
  'common.tooSlow': 'Der Server braucht zu lange',
  'common.tooOften': 'Zu viele Versuche. Bitte eine Minute warten.',
  'common.failed': 'Etwas ist schiefgelaufen',
  'common.more': 'Einmal mehr %{name}',
  'common.fewer': 'Einmal weniger %{name}',
  'common.table': 'Tisch %{label}',
  'common.total': 'Gesamt',
  'tab.menu': 'Speisekarte',
  'tab.cart': 'Warenkorb',
  'tab.table': 'Mein Tisch',
  'status.new': 'Gesendet',
  'status.preparing': 'In Zubereitung',
  'status.ready': 'Fertig',
  'status.served': 'Serviert',
  'status.cancelled': 'Storniert',
};
