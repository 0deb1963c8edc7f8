import {translated} from '../translated';

export const identifying = translated({
  en: {
    identifying: {
      photo: 'Your photo',
      working: 'Identifying…',
      offline:
        'You’re offline. The photo is saved as pending and will be identified when you reconnect.',
      busy: 'The server is busy. Your photo is saved and will be identified in a moment.',
      another: 'Take another photo',
      failure: {
        server: 'The server did not give an answer. Your photo is still here.',
        tooLarge: 'The photo is too large for the server.',
        unreadable: 'The photo could not be read.',
        quota:
          'This account has reached its limit of photos. Delete some finds, then retry.',
      },
      tip: 'For a surer answer, stay back and zoom in, in good light.',
    },
  },
  fr: {
    identifying: {
      photo: 'Ta photo',
      working: 'Identification…',
      offline:
        'Tu es hors ligne. La photo est enregistrée en attente et sera identifiée au retour de la connexion.',
      busy: 'Le serveur est occupé. Ta photo est enregistrée et sera identifiée dans un instant.',
      another: 'Prendre une autre photo',
      failure: {
        server:
          'Le serveur n’a pas donné de réponse. Ta photo est toujours là.',
        tooLarge: 'La photo est trop lourde pour le serveur.',
        unreadable: 'La photo n’a pas pu être lue.',
        quota:
          'Ce compte a atteint sa limite de photos. Supprime des trouvailles, puis réessaie.',
      },
      tip: 'Pour une réponse plus sûre, reste à distance et zoome, en pleine lumière.',
    },
  },
  es: {
    identifying: {
      photo: 'Tu foto',
      working: 'Identificando…',
      offline:
        'No tienes conexión. La foto queda guardada como pendiente y se identificará cuando vuelvas a conectarte.',
      busy: 'El servidor está ocupado. Tu foto está guardada y se identificará en un momento.',
      another: 'Tomar otra foto',
      failure: {
        server: 'El servidor no dio respuesta. Tu foto sigue aquí.',
        tooLarge: 'La foto es demasiado grande para el servidor.',
        unreadable: 'No se pudo leer la foto.',
        quota:
          'Esta cuenta llegó a su límite de fotos. Elimina algunos hallazgos y vuelve a intentarlo.',
      },
      tip: 'Para una respuesta más segura, quédate lejos y usa el zoom, con buena luz.',
    },
  },
  de: {
    identifying: {
      photo: 'Dein Foto',
      working: 'Wird bestimmt…',
      offline:
        'Du bist offline. Das Foto ist gespeichert und wird bestimmt, sobald du wieder verbunden bist.',
      busy: 'Der Server ist ausgelastet. Dein Foto ist gespeichert und wird gleich bestimmt.',
      another: 'Noch ein Foto machen',
      failure: {
        server: 'Der Server hat keine Antwort gegeben. Dein Foto ist noch da.',
        tooLarge: 'Das Foto ist zu groß für den Server.',
        unreadable: 'Das Foto ließ sich nicht lesen.',
        quota:
          'Dieses Konto hat die Höchstzahl an Fotos erreicht. Lösche einige Funde und versuche es noch einmal.',
      },
      tip: 'Für eine sicherere Antwort halte Abstand und zoome heran, bei gutem Licht.',
    },
  },
});
