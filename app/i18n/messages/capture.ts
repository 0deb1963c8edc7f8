import {translated} from '../translated';

export const capture = translated({
  en: {
    capture: {
      hint: 'Zoom in on one insect',
      hintSafety: 'Keep your distance: it might sting.',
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
        'That file is damaged, cut off or not a photo. Choose a JPEG, HEIC, PNG or WebP.',
      galleryFailed:
        'The gallery could not hand over your choice. Try again, or choose other photos.',
      unknownFormat:
        'That HEIC or TIFF file is damaged, or of a kind that this device can’t read. Save it as a JPEG and try again.',
      tooLarge:
        'That photo is over the limit of {{megapixels}} megapixels or {{megabytes}} MB. Choose a smaller copy.',
      decoderUnreachable:
        'The browser needs a connection to read its first HEIC or TIFF photo. Try again when you are online.',
      adding: 'Adding photo {{at}} of {{total}}…',
      added_one: '{{count}} photo was added.',
      added_other: '{{count}} photos were added. They wait for you on Home.',
      leftOut_one: '{{count}} photo was not added',
      leftOut_other: '{{count}} photos were not added',
      repeat_one: 'You have this photo already.',
      repeat_other: 'You have these photos already.',
      showKnown: 'Show it',
      addAgain: 'Add a second time',
    },
  },
  fr: {
    capture: {
      hint: 'Zoome sur un seul insecte',
      hintSafety: 'Garde tes distances : il pourrait piquer.',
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
        'Ce fichier est abîmé, incomplet ou n’est pas une photo. Choisis un JPEG, un HEIC, un PNG ou un WebP.',
      galleryFailed:
        'La galerie n’a pas pu transmettre ton choix. Réessaie, ou choisis d’autres photos.',
      unknownFormat:
        'Ce fichier HEIC ou TIFF est abîmé, ou d’un type que cet appareil ne sait pas lire. Enregistre-le en JPEG et réessaie.',
      tooLarge:
        'Cette photo dépasse la limite de {{megapixels}} mégapixels ou {{megabytes}} Mo. Choisis une copie plus petite.',
      decoderUnreachable:
        'Le navigateur a besoin d’une connexion pour lire sa première photo HEIC ou TIFF. Réessaie une fois en ligne.',
      adding: 'Ajout de la photo {{at}} sur {{total}}…',
      added_one: '{{count}} photo a été ajoutée.',
      added_other:
        '{{count}} photos ont été ajoutées. Elles t’attendent à l’accueil.',
      leftOut_one: '{{count}} photo n’a pas été ajoutée',
      leftOut_other: '{{count}} photos n’ont pas été ajoutées',
      repeat_one: 'Tu as déjà cette photo.',
      repeat_other: 'Tu as déjà ces photos.',
      showKnown: 'La voir',
      addAgain: 'Ajouter une deuxième fois',
    },
  },
  es: {
    capture: {
      hint: 'Haz zoom sobre un solo insecto',
      hintSafety: 'Mantén la distancia: podría picar.',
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
        'Ese archivo está dañado, incompleto o no es una foto. Elige un JPEG, HEIC, PNG o WebP.',
      galleryFailed:
        'La galería no pudo entregar tu selección. Vuelve a intentarlo o elige otras fotos.',
      unknownFormat:
        'Ese archivo HEIC o TIFF está dañado o es de un tipo que este dispositivo no puede leer. Guárdalo como JPEG y vuelve a intentarlo.',
      tooLarge:
        'Esa foto supera el límite de {{megapixels}} megapíxeles o {{megabytes}} MB. Elige una copia más pequeña.',
      decoderUnreachable:
        'El navegador necesita conexión para leer su primera foto HEIC o TIFF. Vuelve a intentarlo cuando tengas conexión.',
      adding: 'Añadiendo la foto {{at}} de {{total}}…',
      added_one: 'Se añadió {{count}} foto.',
      added_other: 'Se añadieron {{count}} fotos. Te esperan en Inicio.',
      leftOut_one: 'No se añadió {{count}} foto',
      leftOut_other: 'No se añadieron {{count}} fotos',
      repeat_one: 'Ya tienes esta foto.',
      repeat_other: 'Ya tienes estas fotos.',
      showKnown: 'Verla',
      addAgain: 'Añadir por segunda vez',
    },
  },
  de: {
    capture: {
      hint: 'Zoome auf ein einzelnes Insekt',
      hintSafety: 'Halte Abstand: Es könnte stechen.',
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
        'Diese Datei ist beschädigt, unvollständig oder kein Foto. Wähle ein JPEG, HEIC, PNG oder WebP.',
      galleryFailed:
        'Die Galerie konnte deine Auswahl nicht übergeben. Versuche es noch einmal oder wähle andere Fotos.',
      unknownFormat:
        'Diese HEIC- oder TIFF-Datei ist beschädigt oder von einer Art, die dieses Gerät nicht lesen kann. Speichere sie als JPEG und versuche es noch einmal.',
      tooLarge:
        'Dieses Foto liegt über der Grenze von {{megapixels}} Megapixeln oder {{megabytes}} MB. Wähle eine kleinere Kopie.',
      decoderUnreachable:
        'Der Browser braucht für sein erstes HEIC- oder TIFF-Foto eine Verbindung. Versuche es wieder, wenn du online bist.',
      adding: 'Foto {{at}} von {{total}} wird hinzugefügt…',
      added_one: '{{count}} Foto wurde hinzugefügt.',
      added_other:
        '{{count}} Fotos wurden hinzugefügt. Sie warten auf der Startseite.',
      leftOut_one: '{{count}} Foto wurde nicht hinzugefügt',
      leftOut_other: '{{count}} Fotos wurden nicht hinzugefügt',
      repeat_one: 'Dieses Foto hast du schon.',
      repeat_other: 'Diese Fotos hast du schon.',
      showKnown: 'Ansehen',
      addAgain: 'Ein zweites Mal hinzufügen',
    },
  },
});
