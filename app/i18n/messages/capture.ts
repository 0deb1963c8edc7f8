import {translated} from '../translated';

export const capture = translated({
  en: {
    capture: {
      hint: 'Get close, one insect',
      hintSafety: 'Might it sting? Stay back and zoom.',
      shutter: 'Take photo',
      gallery: 'Choose from gallery',
      torch: 'Torch',
      zoom: 'Zoom {{zoom, number}}×',
      deniedTitle: 'The camera is not allowed',
      denied:
        'To photograph insects, allow the camera in this device’s settings. You can still choose a photo from the gallery.',
      deniedInBrowser:
        'To photograph insects, allow the camera in the browser’s site settings. You can still choose a photo from the gallery.',
      unavailableTitle: 'No camera is available',
      unavailable:
        'It may be missing, or in use by another app. You can still choose a photo from the gallery.',
      failed: 'The photo could not be taken. Try again.',
      unreadable:
        'That file is not a photo that can be read. Choose a JPEG, PNG or WebP.',
      heic: 'That is a HEIC photo, which this device can’t read. Save it as a JPEG and try again.',
    },
  },
  fr: {
    capture: {
      hint: 'De près, un seul insecte',
      hintSafety: 'Il pourrait piquer ? Reste à distance et zoome.',
      shutter: 'Prendre la photo',
      gallery: 'Choisir dans la galerie',
      torch: 'Lampe',
      zoom: 'Zoom {{zoom, number}}×',
      deniedTitle: 'L’appareil photo n’est pas autorisé',
      denied:
        'Pour photographier des insectes, autorise l’appareil photo dans les réglages. Tu peux toujours choisir une photo dans la galerie.',
      deniedInBrowser:
        'Pour photographier des insectes, autorise la caméra dans les réglages du site, dans le navigateur. Tu peux toujours choisir une photo dans la galerie.',
      unavailableTitle: 'Aucun appareil photo disponible',
      unavailable:
        'Il est peut-être absent, ou utilisé par une autre appli. Tu peux toujours choisir une photo dans la galerie.',
      failed: 'La photo n’a pas pu être prise. Réessaie.',
      unreadable:
        'Ce fichier n’est pas une photo lisible. Choisis un JPEG, un PNG ou un WebP.',
      heic: 'C’est une photo HEIC, que cet appareil ne sait pas lire. Enregistre-la en JPEG et réessaie.',
    },
  },
  es: {
    capture: {
      hint: 'De cerca, un solo insecto',
      hintSafety: '¿Podría picar? No te acerques y usa el zoom.',
      shutter: 'Tomar la foto',
      gallery: 'Elegir de la galería',
      torch: 'Linterna',
      zoom: 'Zoom {{zoom, number}}×',
      deniedTitle: 'La cámara no tiene permiso',
      denied:
        'Para fotografiar insectos, permite la cámara en los ajustes del dispositivo. También puedes elegir una foto de la galería.',
      deniedInBrowser:
        'Para fotografiar insectos, permite la cámara en los ajustes del sitio, en el navegador. También puedes elegir una foto de la galería.',
      unavailableTitle: 'No hay cámara disponible',
      unavailable:
        'Puede que no haya ninguna o que la use otra app. También puedes elegir una foto de la galería.',
      failed: 'No se pudo tomar la foto. Vuelve a intentarlo.',
      unreadable:
        'Ese archivo no es una foto que se pueda leer. Elige un JPEG, PNG o WebP.',
      heic: 'Es una foto HEIC, que este dispositivo no puede leer. Guárdala como JPEG y vuelve a intentarlo.',
    },
  },
  de: {
    capture: {
      hint: 'Nah heran, nur ein Insekt',
      hintSafety: 'Könnte es stechen? Halte Abstand und zoome.',
      shutter: 'Foto aufnehmen',
      gallery: 'Aus der Galerie wählen',
      torch: 'Licht',
      zoom: 'Zoom {{zoom, number}}×',
      deniedTitle: 'Die Kamera ist nicht erlaubt',
      denied:
        'Erlaube die Kamera in den Einstellungen des Geräts, um Insekten zu fotografieren. Du kannst auch ein Foto aus der Galerie wählen.',
      deniedInBrowser:
        'Erlaube die Kamera in den Website-Einstellungen des Browsers, um Insekten zu fotografieren. Du kannst auch ein Foto aus der Galerie wählen.',
      unavailableTitle: 'Keine Kamera verfügbar',
      unavailable:
        'Vielleicht fehlt sie, oder eine andere App benutzt sie. Du kannst auch ein Foto aus der Galerie wählen.',
      failed: 'Das Foto hat nicht geklappt. Versuche es noch einmal.',
      unreadable:
        'Diese Datei ist kein lesbares Foto. Wähle ein JPEG, PNG oder WebP.',
      heic: 'Das ist ein HEIC-Foto, das dieses Gerät nicht lesen kann. Speichere es als JPEG und versuche es noch einmal.',
    },
  },
});
