import { defineMessages } from '../define-messages';

export const premium = defineMessages({
  en: {
    name: 'Premium',
    title: 'Tarot Premium',
    tagline: 'One purchase. No subscription.',
    cardTagline: 'One purchase, yours for good',
    cardOwned: 'Unlocked. Thank you!',
    lockedLabel: '{{label}}, requires Premium',
    features: {
      stats: { title: 'Detailed stats', subtitle: 'Contracts, partners, best and worst rounds' },
      csv: { title: 'CSV export', subtitle: 'Open any game in a spreadsheet' },
      values: { title: 'Custom score values', subtitle: 'Count the way your table does' },
      themes: { title: 'Extra themes', subtitle: 'Four more table colours' },
    },
    buy: 'Buy',
    buyAtPrice: 'Buy · {{price}}',
    loadingPrice: 'Getting the price…',
    purchasing: 'Purchasing…',
    restore: 'Restore purchase',
    continue: 'Continue',
    outcomes: {
      owned: 'Premium is unlocked. Thank you!',
      pending: 'Your payment is pending. Premium unlocks as soon as it is approved.',
      notOwned: 'No purchase to restore on this store account.',
    },
  },
  fr: {
    name: 'Premium',
    title: 'Tarot Premium',
    tagline: 'Un seul achat. Sans abonnement.',
    cardTagline: 'Un seul achat, pour toujours',
    cardOwned: 'Débloqué. Merci !',
    lockedLabel: '{{label}}, nécessite Premium',
    features: {
      stats: { title: 'Stats détaillées', subtitle: 'Contrats, partenaires, records' },
      csv: { title: 'Export CSV', subtitle: 'Ouvrez une partie dans un tableur' },
      values: { title: 'Barème personnalisé', subtitle: 'Comptez comme à votre table' },
      themes: { title: 'Thèmes en plus', subtitle: 'Quatre autres couleurs de tapis' },
    },
    buy: 'Acheter',
    buyAtPrice: 'Acheter · {{price}}',
    loadingPrice: 'Recherche du prix…',
    purchasing: 'Achat en cours…',
    restore: 'Restaurer l’achat',
    continue: 'Continuer',
    outcomes: {
      owned: 'Premium est débloqué. Merci !',
      pending: 'Votre paiement est en attente. Premium se débloquera dès sa validation.',
      notOwned: 'Aucun achat à restaurer sur ce compte.',
    },
  },
});
