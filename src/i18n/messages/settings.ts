import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  en: {
    appearance: 'Appearance',
    language: 'Language',
    languages: { system: 'System', fr: 'Français', en: 'English' },
    darkMode: 'Dark mode',
    darkModes: { system: 'System', on: 'On', off: 'Off' },
    theme: 'Table colour',
    accents: {
      green: 'Green',
      blue: 'Blue',
      burgundy: 'Burgundy',
      violet: 'Violet',
      copper: 'Copper',
      slate: 'Slate',
    },
    dynamicColor: 'System colour',
    dynamicColorHint: 'Follows your wallpaper',
    newGameRules: 'Rules for new games',
    allVariants: 'All variants',
    data: 'Your data',
    help: 'Help',
    about: {
      title: 'About',
      version: 'Version {{version}}',
      storageTitle: 'What is stored, and where',
      local: {
        title: 'On this phone',
        message:
          'Players, games, settings and whether Premium is unlocked. There is no account, advertising or analytics.',
      },
      systemBackup: {
        title: 'In your phone’s own backup',
        message:
          'If iCloud or Google backup is on, it includes these data, so that a lost phone does not lose your games. You control it in the system settings.',
      },
      store: {
        title: 'At the app store',
        message: 'The store handles the Premium purchase. It receives nothing about your games.',
      },
      licenses: 'Open-source licences',
    },
  },
  fr: {
    appearance: 'Apparence',
    language: 'Langue',
    languages: { system: 'Système', fr: 'Français', en: 'English' },
    darkMode: 'Mode sombre',
    darkModes: { system: 'Système', on: 'Activé', off: 'Désactivé' },
    theme: 'Couleur du tapis',
    accents: {
      green: 'Vert',
      blue: 'Bleu',
      burgundy: 'Bordeaux',
      violet: 'Violet',
      copper: 'Cuivre',
      slate: 'Ardoise',
    },
    dynamicColor: 'Couleur du système',
    dynamicColorHint: 'Suit votre fond d’écran',
    newGameRules: 'Règles des nouvelles parties',
    allVariants: 'Toutes les variantes',
    data: 'Vos données',
    help: 'Aide',
    about: {
      title: 'À propos',
      version: 'Version {{version}}',
      storageTitle: 'Ce qui est conservé, et où',
      local: {
        title: 'Sur ce téléphone',
        message:
          'Les joueurs, les parties, les réglages et l’état de Premium. Ni compte, ni publicité, ni mesure d’audience.',
      },
      systemBackup: {
        title: 'Dans la sauvegarde du téléphone',
        message:
          'Si la sauvegarde iCloud ou Google est activée, elle inclut ces données : un téléphone perdu ne fait pas perdre vos parties. Vous la gérez dans les réglages du système.',
      },
      store: {
        title: 'Dans la boutique',
        message: 'La boutique gère l’achat de Premium. Elle ne reçoit rien de vos parties.',
      },
      licenses: 'Licences des logiciels libres',
    },
  },
});
