import type { Area } from '../catalogue';
import type { common as english } from '../en/common';

export const common: Area<typeof english> = {
  'common.back': 'Retour',
  'common.cancel': 'Annuler',
  'common.close': 'Fermer',
  'common.done': 'Terminé',
  'common.retry': 'Réessayer',
  'common.loading': 'Chargement',
  'common.clearSearch': 'Effacer la recherche',
  'common.noConnection': 'Pas de connexion',
  'common.tooSlow': 'Le serveur met trop de temps',
  'common.tooOften': 'Trop d’essais. Réessayez dans %{minutes} min.',
  'common.failed': 'Une erreur est survenue',
  'common.more': 'Un de plus : %{name}',
  'common.fewer': 'Un de moins : %{name}',
  'common.table': 'Table %{label}',
  'common.total': 'Total',
  'refused.paid':
    'L’addition de cette table est déjà réglée. Adressez-vous à un serveur.',
  'refused.billVoid':
    'La table a été rouverte : cette addition n’est plus valable.',
  'refused.billChanged': 'L’addition a changé. Vérifiez le nouveau total.',
  'refused.charging':
    'Un paiement par carte est en cours pour cette table. Réessayez dans un instant.',
  'refused.mail':
    'Le code n’a pas pu être envoyé. Vous pouvez commander sans vous connecter.',
  'refused.server':
    'Le système du restaurant est indisponible pour le moment. Réessayez ou adressez-vous à un serveur.',
  'tab.menu': 'Carte',
  'tab.cart': 'Panier',
  'tab.table': 'Ma table',
  'status.new': 'Envoyé',
  'status.preparing': 'En préparation',
  'status.ready': 'Prêt',
  'status.served': 'Servi',
  'status.cancelled': 'Annulé',
};
