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
  'common.tooOften': 'Trop d’essais. Patientez une minute.',
  'common.failed': 'Une erreur est survenue',
  'common.more': 'Un de plus : %{name}',
  'common.fewer': 'Un de moins : %{name}',
  'common.table': 'Table %{label}',
  'common.total': 'Total',
  'tab.menu': 'Carte',
  'tab.cart': 'Panier',
  'tab.table': 'Ma table',
  'status.new': 'Envoyé',
  'status.preparing': 'En préparation',
  'status.ready': 'Prêt',
  'status.served': 'Servi',
  'status.cancelled': 'Annulé',
};
