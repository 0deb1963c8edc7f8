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
      tip: 'Try again closer, in good light, with one insect in the middle of the photo.',
      lookedLike: {
        'spider-or-tick':
          'This looks like a spider or a tick. They are not insects, and some bite.',
        scorpion:
          'This looks like a scorpion. They are not insects, and they sting.',
        'centipede-or-millipede':
          'This looks like a centipede or a millipede. They are not insects, and some bite or irritate the skin.',
      },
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
      tip: 'Réessaie de plus près, en pleine lumière, avec un seul insecte au milieu de la photo.',
      lookedLike: {
        'spider-or-tick':
          'On dirait une araignée ou une tique. Ce ne sont pas des insectes, et certaines mordent.',
        scorpion:
          'On dirait un scorpion. Ce ne sont pas des insectes, et ils piquent.',
        'centipede-or-millipede':
          'On dirait un mille-pattes. Ce ne sont pas des insectes, et certains mordent ou irritent la peau.',
      },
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
      tip: 'Prueba más de cerca, con buena luz y un solo insecto en el centro de la foto.',
      lookedLike: {
        'spider-or-tick':
          'Parece una araña o una garrapata. No son insectos, y algunas muerden.',
        scorpion: 'Parece un escorpión. No son insectos, y pican.',
        'centipede-or-millipede':
          'Parece un ciempiés o un milpiés. No son insectos, y algunos muerden o irritan la piel.',
      },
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
      tip: 'Versuche es näher, bei gutem Licht und mit nur einem Insekt in der Bildmitte.',
      lookedLike: {
        'spider-or-tick':
          'Das sieht aus wie eine Spinne oder Zecke. Sie sind keine Insekten, und manche beißen.',
        scorpion:
          'Das sieht aus wie ein Skorpion. Skorpione sind keine Insekten, und sie stechen.',
        'centipede-or-millipede':
          'Das sieht aus wie ein Hundert- oder Tausendfüßer. Sie sind keine Insekten, und manche beißen oder reizen die Haut.',
      },
    },
  },
});
