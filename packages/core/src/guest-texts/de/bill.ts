import type { Area } from '../catalogue';
import type { bill as english } from '../en/bill';

export const bill: Area<typeof english> = {
  'bill.title': 'Ihre Rechnung',
  'bill.subtotal': 'Zwischensumme',
  'bill.discount': 'Rabatt',
  'bill.tax': 'Steuer (%{rate})',
  'bill.taxIncluded': 'Enthaltene Steuer (%{rate})',
  'bill.payStaff': 'Bitte zahlen Sie beim Personal',
  'bill.pay': '%{total} bezahlen',
  'bill.payByCard': 'Mit Karte zahlen',
  'bill.testOnly': 'Dies sind Testkarten. Es wird nichts abgebucht.',
  'bill.approvedCard': 'Testkarte, die akzeptiert wird',
  'bill.declinedCard': 'Testkarte, die abgelehnt wird',
  'bill.declined': 'Die Karte wurde abgelehnt. Die Rechnung ist noch offen.',
  'bill.charging': 'Eine Kartenzahlung läuft',
  'bill.changed': 'Die Summe beträgt jetzt %{total}',
  'bill.useNewTotal': 'Neue Summe übernehmen',
  'bill.retrySafe':
    'Sie können es erneut versuchen: Es wird nicht doppelt abgebucht.',
  'rating.title': 'Wie war es?',
  'rating.stars': 'Sterne: %{stars} von %{most}',
  'rating.comment': 'Kommentar (optional)',
  'rating.send': 'Bewertung senden',
  'rating.thanks': 'Danke für Ihre Bewertung',
  'rating.taken': 'Ihr Tisch hat das schon bewertet',
  'rating.answer': 'Antwort der Restaurantleitung zu %{name}',
  'rating.unsent': 'Ihre Bewertung wurde nicht gesendet',
  'rating.unsentHelp': 'Wenn Sie jetzt schließen, geht sie verloren.',
  'rating.discard': 'Verwerfen',
};
