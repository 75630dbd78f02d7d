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
  'common.tooOften':
    'Zu viele Versuche. Bitte in %{minutes} Min. erneut versuchen.',
  'common.failed': 'Etwas ist schiefgelaufen',
  'common.more': 'Einmal mehr %{name}',
  'common.fewer': 'Einmal weniger %{name}',
  'common.table': 'Tisch %{label}',
  'common.total': 'Gesamt',
  'refused.paid':
    'Die Rechnung dieses Tisches ist schon bezahlt. Bitte fragen Sie die Bedienung.',
  'refused.billVoid':
    'Der Tisch wurde wieder geöffnet, daher gilt diese Rechnung nicht mehr.',
  'refused.billChanged':
    'Die Rechnung hat sich geändert. Bitte prüfen Sie die neue Summe.',
  'refused.charging':
    'Für diesen Tisch läuft eine Kartenzahlung. Bitte versuchen Sie es gleich noch einmal.',
  'refused.mail':
    'Der Code konnte nicht gesendet werden. Sie können auch ohne Anmeldung bestellen.',
  'refused.server':
    'Das System des Restaurants kann das gerade nicht ausführen. Versuchen Sie es erneut oder fragen Sie die Bedienung.',
  'tab.menu': 'Speisekarte',
  'tab.cart': 'Warenkorb',
  'tab.table': 'Mein Tisch',
  'status.new': 'Gesendet',
  'status.preparing': 'In Zubereitung',
  'status.ready': 'Fertig',
  'status.served': 'Serviert',
  'status.cancelled': 'Storniert',
};
