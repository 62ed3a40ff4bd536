import { defineMessages } from '../define-messages';

export const reference = defineMessages({
  en: {
    title: 'Rules reference',
    hint: 'Values, bonuses and the deal',
    deal: {
      title: 'The deal for {{count}}',
      hand: 'Cards each',
      chien: 'Cards in the chien',
      alone: 'The highest bidder takes, and plays alone against the others.',
      partner:
        'The highest bidder takes and calls a king before seeing the chien. Its holder is the secret partner. If the king is in the taker’s hand or in the chien, the taker plays alone.',
    },
    thresholds:
      'The oudlers are the Petit, the 21 and the Excuse. Count those in the attack’s tricks at the end. A half point goes to the side that wins.',
    contracts: {
      multiplier:
        'A contract is worth {{base}} plus the margin, times its multiplier. Each defender pays it if it is won, and receives it if it is lost.',
      fixedValue:
        'A contract is worth its value plus the margin. Each defender pays it if it is won, and receives it if it is lost.',
      rounding: 'The margin is rounded to the nearest {{step}}.',
      petite: 'Takes the chien, then discards',
      pousse: 'Like a Petite, for more',
      garde: 'Like a Petite, at higher stakes',
      gardeSans: 'Chien unseen, counts for the attack',
      gardeContre: 'Chien unseen, counts for the defence',
    },
    bonuses: {
      petit: {
        multiplier: 'To the side that wins the Petit in the last trick, times the multiplier',
        fixedValue: 'To the side that wins the Petit in the last trick',
      },
      misere: 'No trump, or no face card. Paid by each player',
      pousse: 'Stacks up to ×{{limit}}',
      poignee:
        'A poignée is shown before playing one’s first card. It goes to the side that wins the contract, whoever showed it, and is not multiplied.',
    },
    chelem:
      'One side wins every trick. These values are added to the attack’s score, and are not multiplied.',
    cards: {
      title: 'Card values',
      oudlers: 'Oudlers',
      count: '{{count}} cards',
      total: 'The 78 cards are worth 91 points.',
    },
    play: {
      title: 'Playing a trick',
      follow:
        'Follow suit if you can. If you cannot, play a trump; with no trump either, play any card.',
      overtrump:
        'Whenever you play a trump, beat the highest one in the trick if you can, even your partner’s.',
      excuse:
        'The Excuse can be played at any time and wins nothing. Its side keeps it and hands over a low card instead. In the last trick it is lost, unless it completes a chelem.',
      discard:
        'The taker never discards a king or an oudler, and discards a trump only when forced to, face up.',
    },
  },
  fr: {
    title: 'Aide-mémoire',
    hint: 'Valeurs, primes et distribution',
    deal: {
      title: 'La distribution à {{count}}',
      hand: 'Cartes par joueur',
      chien: 'Cartes au chien',
      alone: 'La plus forte enchère désigne le preneur, qui joue seul contre les autres.',
      partner:
        'Le preneur appelle un roi avant de voir le chien. Celui qui le détient est son partenaire secret. Si ce roi est dans sa main ou au chien, le preneur joue seul.',
    },
    thresholds:
      'Les bouts sont le Petit, le 21 et l’Excuse. On compte ceux qui finissent dans les plis de l’attaque. Le demi-point va au camp gagnant.',
    contracts: {
      multiplier:
        'Un contrat vaut {{base}} plus l’écart, fois son coefficient. Chaque défenseur le paie s’il est fait, et le reçoit s’il chute.',
      fixedValue:
        'Un contrat vaut sa valeur plus l’écart. Chaque défenseur le paie s’il est fait, et le reçoit s’il chute.',
      rounding: 'L’écart est arrondi à {{step}} près.',
      petite: 'On prend le chien, puis on écarte',
      pousse: 'Comme la Petite, pour un peu plus',
      garde: 'Comme la Petite, pour plus cher',
      gardeSans: 'Chien caché, acquis à l’attaque',
      gardeContre: 'Chien caché, acquis à la défense',
    },
    bonuses: {
      petit: {
        multiplier: 'Au camp qui gagne le Petit au dernier pli, fois le coefficient',
        fixedValue: 'Au camp qui gagne le Petit au dernier pli',
      },
      misere: 'Sans atout, ou sans tête. Payée par chaque joueur',
      pousse: 'Se cumule jusqu’à ×{{limit}}',
      poignee:
        'La poignée se montre avant de jouer sa première carte. Elle va au camp qui gagne le contrat, peu importe qui l’a montrée, et n’est pas multipliée.',
    },
    chelem:
      'Un camp fait tous les plis. Ces valeurs s’ajoutent au score de l’attaque, sans être multipliées.',
    cards: {
      title: 'Valeur des cartes',
      oudlers: 'Bouts',
      count: '{{count}} cartes',
      total: 'Les 78 cartes valent 91 points.',
    },
    play: {
      title: 'Jouer un pli',
      follow:
        'Fournissez la couleur demandée. À défaut, coupez ; sans atout non plus, jouez ce que vous voulez.',
      overtrump:
        'À l’atout, montez sur le plus fort du pli si vous le pouvez, même sur votre partenaire.',
      excuse:
        'L’Excuse se joue à tout moment et ne prend rien. Son camp la garde et cède une basse carte à la place. Au dernier pli elle est perdue, sauf si elle achève un chelem.',
      discard:
        'Le preneur n’écarte ni roi ni bout, et n’écarte un atout que s’il y est forcé, en le montrant.',
    },
  },
});
