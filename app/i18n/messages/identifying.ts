import {translated} from '../translated';

export const identifying = translated({
  en: {
    identifying: {
      photo: 'Your photo',
      working: 'Identifying…',
      offline:
        'You’re offline. The photo is saved as pending and will be identified when you reconnect.',
      busy: 'The server is busy. Your photo is saved and will be identified in a moment.',
      unreachable:
        'The server can’t be reached. Your photo is safe on this device and will be sent when it answers.',
      serverFull:
        'The server has no room just now. Your photo is safe on this device and will be sent later.',
      slow: 'This is taking a while. Your photo is safe on this device and will be sent, so you needn’t wait here.',
      sending: 'Sending: {{percent}}',
      discarded: 'Photo discarded',
      undo: 'Undo',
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
      unreachable:
        'Le serveur est injoignable. Ta photo est en sécurité sur cet appareil et partira dès qu’il répondra.',
      serverFull:
        'Le serveur n’a plus de place pour le moment. Ta photo est en sécurité sur cet appareil et partira plus tard.',
      slow: 'Cela prend du temps. Ta photo est en sécurité sur cet appareil et sera envoyée : inutile d’attendre ici.',
      sending: 'Envoi : {{percent}}',
      discarded: 'Photo jetée',
      undo: 'Rétablir',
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
      unreachable:
        'No se puede conectar con el servidor. Tu foto está a salvo en este dispositivo y se enviará cuando responda.',
      serverFull:
        'El servidor no tiene espacio por ahora. Tu foto está a salvo en este dispositivo y se enviará más tarde.',
      slow: 'Está tardando. Tu foto está a salvo en este dispositivo y se enviará, así que no hace falta esperar aquí.',
      sending: 'Enviando: {{percent}}',
      discarded: 'Foto descartada',
      undo: 'Deshacer',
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
      unreachable:
        'Der Server ist nicht erreichbar. Dein Foto ist auf diesem Gerät sicher und wird gesendet, sobald er antwortet.',
      serverFull:
        'Der Server hat gerade keinen Platz. Dein Foto ist auf diesem Gerät sicher und wird später gesendet.',
      slow: 'Das dauert etwas. Dein Foto ist auf diesem Gerät sicher und wird gesendet. Du musst hier nicht warten.',
      sending: 'Wird gesendet: {{percent}}',
      discarded: 'Foto verworfen',
      undo: 'Rückgängig',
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
