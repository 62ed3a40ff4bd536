import { defineMessages } from '../define-messages';

export const failure = defineMessages({
  en: {
    databaseCorrupt: {
      title: 'Your games cannot be read',
      message:
        'The file that holds them is damaged. It has not been erased: keep a copy, it may be repairable.',
    },
    databaseTooNew: {
      title: 'Update Tarot',
      message:
        'Your games were saved by a newer version of the app. They are intact and will open after the update.',
    },
    migrationFailed: {
      title: 'The update did not finish',
      message: 'Your games are as they were. Check that the phone has free space, then try again.',
    },
    databaseUnavailable: {
      title: 'Your games did not open',
      message: 'Nothing has been erased. Try again, or restart the phone.',
    },
    shareDatabase: 'Share the data file',
    damagedGame: {
      title: 'This game is damaged',
      message:
        'It cannot be opened. If a backup or another phone has it, restore or import it, then delete this damaged copy.',
    },
    renderError: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. Your saved scores are safe.',
    },
    unknownRoute: {
      title: 'Nothing here',
      message: 'This link does not lead to a screen of the app.',
    },
    missingGame: { title: 'Game not found', message: 'This game has been deleted.' },
    missingRound: { title: 'Round not found', message: 'This round has been deleted.' },
    details: 'Technical details',
    goHome: 'Back to Home',
  },
  fr: {
    databaseCorrupt: {
      title: 'Vos parties sont illisibles',
      message:
        'Le fichier qui les contient est abîmé. Il n’a pas été effacé : gardez-en une copie, il est peut-être réparable.',
    },
    databaseTooNew: {
      title: 'Mettez Tarot à jour',
      message:
        'Vos parties viennent d’une version plus récente. Elles sont intactes et s’ouvriront après la mise à jour.',
    },
    migrationFailed: {
      title: 'Mise à jour inachevée',
      message:
        'Vos parties sont intactes. Vérifiez qu’il reste de la place sur le téléphone, puis réessayez.',
    },
    databaseUnavailable: {
      title: 'Vos parties ne s’ouvrent pas',
      message: 'Rien n’a été effacé. Réessayez, ou redémarrez le téléphone.',
    },
    shareDatabase: 'Partager le fichier de données',
    damagedGame: {
      title: 'Cette partie est abîmée',
      message:
        'Elle ne peut pas s’ouvrir. Récupérez-la dans une sauvegarde ou sur un autre téléphone, puis supprimez cette copie abîmée.',
    },
    renderError: {
      title: 'Un problème est survenu',
      message: 'Cet écran n’a pas pu s’afficher. Vos scores enregistrés sont intacts.',
    },
    unknownRoute: {
      title: 'Rien par ici',
      message: 'Ce lien ne mène à aucun écran de l’application.',
    },
    missingGame: { title: 'Partie introuvable', message: 'Cette partie a été supprimée.' },
    missingRound: { title: 'Donne introuvable', message: 'Cette donne a été supprimée.' },
    details: 'Détails techniques',
    goHome: 'Retour à l’accueil',
  },
});
