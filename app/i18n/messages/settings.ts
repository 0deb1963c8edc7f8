import {translated} from '../translated';

export const settings = translated({
  en: {
    settings: {
      title: 'Settings',
      language: 'Language',
      theme: 'Theme',
      themes: {system: 'System', light: 'Light', dark: 'Dark'},
      location: 'Location',
      locationHint:
        'Notes where each find was made, to about 100 m, and helps to pick the right species.',
      locationDenied:
        'Location is not allowed for this app. Allow it in the device’s settings, then switch it on here.',
      reminders: 'Challenge reminders',
      remindersHint: 'One notification each afternoon.',
      remindersDenied:
        'Notifications are not allowed for this app. Allow them in the device’s settings, then switch this on.',
      remindersPhoneOnly: 'Reminders need the phone app.',
      account: 'Account',
      keptOnDevice:
        'Your finds are kept on this device, and stay when you sign out. Without a backup, removing the app removes them for good.',
      signOut: 'Sign out',
      about: 'About',
      model: 'Photos are identified by {{model}}.',
      standIn:
        'It stands in for the usual model, which this server could not use, and it is likely to be wrong more often.',
      standInReason: 'The server’s reason: {{reason}}',
      disclaimer:
        'Identifications can be wrong. The profiles were written by a language model and are not medical advice.',
    },
    credits: {
      title: 'Credits',
      data: 'Names, sizes and counts',
      models: 'Recognition models',
      photos: 'Sample photos',
      design: 'Type and icons',
      software: 'Software',
    },
  },
  fr: {
    settings: {
      title: 'Réglages',
      language: 'Langue',
      theme: 'Thème',
      themes: {system: 'Système', light: 'Clair', dark: 'Sombre'},
      location: 'Localisation',
      locationHint:
        'Note le lieu de chaque trouvaille, à 100 m près, et aide à choisir la bonne espèce.',
      locationDenied:
        'La localisation n’est pas autorisée pour cette appli. Autorise-la dans les réglages de l’appareil, puis active-la ici.',
      reminders: 'Rappels de défis',
      remindersHint: 'Une notification chaque après-midi.',
      remindersDenied:
        'Les notifications ne sont pas autorisées pour cette appli. Autorise-les dans les réglages de l’appareil, puis active les rappels.',
      remindersPhoneOnly: 'Les rappels demandent l’appli du téléphone.',
      account: 'Compte',
      keptOnDevice:
        'Tes trouvailles sont gardées sur cet appareil et y restent quand tu te déconnectes. Sans sauvegarde, elles sont perdues si tu supprimes l’appli.',
      signOut: 'Se déconnecter',
      about: 'À propos',
      model: 'Les photos sont identifiées par {{model}}.',
      standIn:
        'Il remplace le modèle habituel, que ce serveur n’a pas pu utiliser, et se trompe sans doute plus souvent.',
      standInReason: 'Raison donnée par le serveur : {{reason}}',
      disclaimer:
        'Une identification peut être fausse. Les fiches ont été écrites par un modèle de langage et ne sont pas un avis médical.',
    },
    credits: {
      title: 'Crédits',
      data: 'Noms, tailles et comptages',
      models: 'Modèles de reconnaissance',
      photos: 'Photos d’exemple',
      design: 'Police et icônes',
      software: 'Logiciels',
    },
  },
  es: {
    settings: {
      title: 'Ajustes',
      language: 'Idioma',
      theme: 'Tema',
      themes: {system: 'Sistema', light: 'Claro', dark: 'Oscuro'},
      location: 'Ubicación',
      locationHint:
        'Anota dónde se hizo cada hallazgo, con unos 100 m de margen, y ayuda a elegir la especie correcta.',
      locationDenied:
        'Esta app no tiene permiso de ubicación. Permítelo en los ajustes del dispositivo y luego actívala aquí.',
      reminders: 'Recordatorios de retos',
      remindersHint: 'Una notificación cada tarde.',
      remindersDenied:
        'Esta app no tiene permiso para notificaciones. Permítelas en los ajustes del dispositivo y luego activa los recordatorios.',
      remindersPhoneOnly: 'Los recordatorios necesitan la app del teléfono.',
      account: 'Cuenta',
      keptOnDevice:
        'Tus hallazgos se guardan en este dispositivo y se conservan al cerrar sesión. Sin copia de seguridad, se pierden si eliminas la app.',
      signOut: 'Cerrar sesión',
      about: 'Acerca de',
      model: 'Las fotos las identifica {{model}}.',
      standIn:
        'Sustituye al modelo habitual, que este servidor no pudo usar, y es probable que se equivoque más.',
      standInReason: 'Motivo según el servidor: {{reason}}',
      disclaimer:
        'Una identificación puede ser errónea. Las fichas las escribió un modelo de lenguaje y no son un consejo médico.',
    },
    credits: {
      title: 'Créditos',
      data: 'Nombres, tamaños y recuentos',
      models: 'Modelos de reconocimiento',
      photos: 'Fotos de ejemplo',
      design: 'Tipografía e iconos',
      software: 'Software',
    },
  },
  de: {
    settings: {
      title: 'Einstellungen',
      language: 'Sprache',
      theme: 'Design',
      themes: {system: 'System', light: 'Hell', dark: 'Dunkel'},
      location: 'Standort',
      locationHint:
        'Merkt sich jeden Fundort auf etwa 100 m genau und hilft, die richtige Art zu finden.',
      locationDenied:
        'Der Standort ist für diese App nicht erlaubt. Erlaube ihn in den Einstellungen des Geräts und schalte ihn dann hier ein.',
      reminders: 'Erinnerung an Aufgaben',
      remindersHint: 'Eine Mitteilung an jedem Nachmittag.',
      remindersDenied:
        'Mitteilungen sind für diese App nicht erlaubt. Erlaube sie in den Einstellungen des Geräts und schalte sie dann hier ein.',
      remindersPhoneOnly: 'Erinnerungen gibt es nur in der Handy-App.',
      account: 'Konto',
      keptOnDevice:
        'Deine Funde liegen auf diesem Gerät und bleiben beim Abmelden erhalten. Ohne Sicherung sind sie verloren, wenn du die App entfernst.',
      signOut: 'Abmelden',
      about: 'Über die App',
      model: 'Die Fotos bestimmt {{model}}.',
      standIn:
        'Es vertritt das übliche Modell, das dieser Server nicht nutzen konnte, und irrt sich vermutlich öfter.',
      standInReason: 'Grund laut Server: {{reason}}',
      disclaimer:
        'Eine Bestimmung kann falsch sein. Die Steckbriefe hat ein Sprachmodell geschrieben; sie sind kein ärztlicher Rat.',
    },
    credits: {
      title: 'Quellen',
      data: 'Namen, Größen und Fundzahlen',
      models: 'Erkennungsmodelle',
      photos: 'Beispielfotos',
      design: 'Schrift und Symbole',
      software: 'Software',
    },
  },
});
