import {translated} from '../translated';

export const common = translated({
  en: {
    appName: 'Insect Encyclopedia',
    actions: {
      back: 'Back',
      cancel: 'Cancel',
      clear: 'Clear',
      close: 'Close',
      continue: 'Continue',
      delete: 'Delete',
      discard: 'Discard',
      done: 'Done',
      openSettings: 'Open settings',
      retake: 'Retake',
      retry: 'Retry',
    },
    errors: {
      unreachable:
        'Can’t reach the server. Check your connection and try again.',
      busy: 'Too many tries just now. Wait a little and try again.',
      server: 'The server had a problem. Try again in a moment.',
      serverFull: 'The server has no room just now. Try again later.',
      storage:
        'That could not be saved. Free up some space on this device and try again.',
      unreadableTitle: 'Your finds could not be opened',
      unreadableBody:
        'Nothing has been changed or deleted. Check that this device has free space, then try again.',
      link: 'The link could not be opened.',
    },
    tabs: {
      Home: 'Home',
      Collection: 'Collection',
      Identify: 'Identify',
      Challenges: 'Challenges',
      Stats: 'Stats',
    },
  },
  fr: {
    appName: 'Encyclopédie des insectes',
    actions: {
      back: 'Retour',
      cancel: 'Annuler',
      clear: 'Effacer',
      close: 'Fermer',
      continue: 'Continuer',
      delete: 'Supprimer',
      discard: 'Jeter',
      done: 'Terminé',
      openSettings: 'Ouvrir les réglages',
      retake: 'Reprendre',
      retry: 'Réessayer',
    },
    errors: {
      unreachable:
        'Le serveur est injoignable. Vérifie ta connexion et réessaie.',
      busy: 'Trop d’essais pour le moment. Attends un peu et réessaie.',
      server: 'Le serveur a eu un problème. Réessaie dans un instant.',
      serverFull:
        'Le serveur n’a plus de place pour le moment. Réessaie plus tard.',
      storage:
        'L’enregistrement a échoué. Libère de la place sur cet appareil et réessaie.',
      unreadableTitle: 'Impossible d’ouvrir tes trouvailles',
      unreadableBody:
        'Rien n’a été modifié ni supprimé. Vérifie qu’il reste de la place sur cet appareil, puis réessaie.',
      link: 'Impossible d’ouvrir le lien.',
    },
    tabs: {
      Home: 'Accueil',
      Collection: 'Collection',
      Identify: 'Identifier',
      Challenges: 'Défis',
      Stats: 'Bilan',
    },
  },
  es: {
    appName: 'Enciclopedia de insectos',
    actions: {
      back: 'Atrás',
      cancel: 'Cancelar',
      clear: 'Borrar',
      close: 'Cerrar',
      continue: 'Continuar',
      delete: 'Eliminar',
      discard: 'Descartar',
      done: 'Listo',
      openSettings: 'Abrir ajustes',
      retake: 'Otra foto',
      retry: 'Reintentar',
    },
    errors: {
      unreachable:
        'No se puede conectar con el servidor. Revisa tu conexión y vuelve a intentarlo.',
      busy: 'Demasiados intentos por ahora. Espera un poco y vuelve a intentarlo.',
      server:
        'El servidor tuvo un problema. Vuelve a intentarlo en un momento.',
      serverFull:
        'El servidor no tiene espacio por ahora. Vuelve a intentarlo más tarde.',
      storage:
        'No se pudo guardar. Libera espacio en este dispositivo y vuelve a intentarlo.',
      unreadableTitle: 'No se pudieron abrir tus hallazgos',
      unreadableBody:
        'No se ha cambiado ni eliminado nada. Comprueba que el dispositivo tiene espacio libre y vuelve a intentarlo.',
      link: 'No se pudo abrir el enlace.',
    },
    tabs: {
      Home: 'Inicio',
      Collection: 'Colección',
      Identify: 'Identificar',
      Challenges: 'Retos',
      Stats: 'Progreso',
    },
  },
  de: {
    appName: 'Insekten\u00adlexikon',
    actions: {
      back: 'Zurück',
      cancel: 'Abbrechen',
      clear: 'Zurücksetzen',
      close: 'Schließen',
      continue: 'Weiter',
      delete: 'Löschen',
      discard: 'Verwerfen',
      done: 'Fertig',
      openSettings: 'Einstellungen öffnen',
      retake: 'Neues Foto',
      retry: 'Erneut versuchen',
    },
    errors: {
      unreachable:
        'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es noch einmal.',
      busy: 'Gerade gab es zu viele Versuche. Warte etwas und versuche es noch einmal.',
      server: 'Der Server hatte ein Problem. Versuche es gleich noch einmal.',
      serverFull:
        'Der Server hat gerade keinen Platz. Versuche es später noch einmal.',
      storage:
        'Das Speichern hat nicht geklappt. Schaffe Platz auf diesem Gerät und versuche es noch einmal.',
      unreadableTitle: 'Deine Funde ließen sich nicht öffnen',
      unreadableBody:
        'Nichts wurde geändert oder gelöscht. Prüfe, ob auf dem Gerät noch Platz ist, und versuche es noch einmal.',
      link: 'Der Link ließ sich nicht öffnen.',
    },
    tabs: {
      Home: 'Start',
      Collection: 'Sammlung',
      Identify: 'Bestimmen',
      Challenges: 'Aufgaben',
      Stats: 'Statistik',
    },
  },
});
