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
      title: 'About and privacy',
      version: 'Version {{version}}',
      privacyPolicy: 'Privacy policy',
      local: {
        title: 'No data is collected',
        message:
          'Players, games and settings stay on this phone until you delete them or the app. There is no account, advertising or analytics.',
      },
      systemBackup: {
        title: 'Your phone’s own backup',
        message:
          'If iCloud or Google backup is on, it includes these data, so that a lost phone does not lose your games. You control it in the system settings.',
      },
      sharing: {
        title: 'Camera and sharing',
        message: 'The camera only reads QR codes. A game is sent only when you share it.',
      },
      store: {
        title: 'Purchase',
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
      title: 'À propos et vie privée',
      version: 'Version {{version}}',
      privacyPolicy: 'Politique de confidentialité',
      local: {
        title: 'Aucune donnée collectée',
        message:
          'Joueurs, parties et réglages restent sur ce téléphone jusqu’à leur suppression ou celle de l’application. Ni compte, ni publicité, ni mesure d’audience.',
      },
      systemBackup: {
        title: 'Sauvegarde du téléphone',
        message:
          'Si la sauvegarde iCloud ou Google est activée, elle inclut ces données : un téléphone perdu ne fait pas perdre vos parties. Vous la gérez dans les réglages du système.',
      },
      sharing: {
        title: 'Appareil photo et partage',
        message:
          'L’appareil photo ne sert qu’à lire les codes QR. Une partie n’est envoyée que si vous la partagez.',
      },
      store: {
        title: 'Achat',
        message: 'La boutique gère l’achat de Premium. Elle ne reçoit rien de vos parties.',
      },
      licenses: 'Licences des logiciels libres',
    },
  },
});
