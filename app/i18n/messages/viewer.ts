import {translated} from '../translated';

export const viewer = translated({
  en: {
    viewer: {
      open: 'Open your photo',
      compare: 'Compare with your photo',
      point: 'Point at the insect',
      hint: 'Tap the insect, or move the ring with the arrows.',
      ringAt: 'The ring is {{x}} from the left and {{y}} from the top.',
      identify: 'Identify this one',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      move: {
        left: 'Move left',
        up: 'Move up',
        down: 'Move down',
        right: 'Move right',
      },
      nothing: 'No insect was recognised there. Zoom in and tap its middle.',
      nothingButWarning:
        'No insect was recognised there, but it may be an animal that can hurt. Don’t touch it.',
      offline:
        'Pointing needs a connection. Your photo is kept, so try again later.',
    },
    region: {
      title: 'Home region',
      chip: 'Region: {{region}}',
      hint: 'Insects that live there are named first. It is sent with photos that have no location.',
    },
  },
  fr: {
    viewer: {
      open: 'Ouvrir ta photo',
      compare: 'Comparer avec ta photo',
      point: 'Montrer l’insecte',
      hint: 'Appuie sur l’insecte, ou déplace le cercle avec les flèches.',
      ringAt: 'Le cercle est à {{x}} de la gauche et à {{y}} du haut.',
      identify: 'Identifier celui-ci',
      zoomIn: 'Agrandir',
      zoomOut: 'Réduire',
      move: {
        left: 'Vers la gauche',
        up: 'Vers le haut',
        down: 'Vers le bas',
        right: 'Vers la droite',
      },
      nothing:
        'Aucun insecte reconnu à cet endroit. Agrandis la photo et appuie en son milieu.',
      nothingButWarning:
        'Aucun insecte reconnu à cet endroit, mais c’est peut-être un animal qui peut faire mal. N’y touche pas.',
      offline:
        'Il faut une connexion pour cela. Ta photo est gardée : réessaie plus tard.',
    },
    region: {
      title: 'Ta région',
      chip: 'Région : {{region}}',
      hint: 'Les insectes qui y vivent sont proposés en premier. Elle est envoyée avec les photos sans position.',
    },
  },
  es: {
    viewer: {
      open: 'Abrir tu foto',
      compare: 'Comparar con tu foto',
      point: 'Señalar el insecto',
      hint: 'Señala el insecto en la foto, o mueve el círculo con las flechas.',
      ringAt: 'El círculo está a {{x}} de la izquierda y a {{y}} de arriba.',
      identify: 'Identificar este',
      zoomIn: 'Ampliar',
      zoomOut: 'Reducir',
      move: {
        left: 'Mover a la izquierda',
        up: 'Mover arriba',
        down: 'Mover abajo',
        right: 'Mover a la derecha',
      },
      nothing:
        'No se reconoció ningún insecto ahí. Amplía la foto y señala su centro.',
      nothingButWarning:
        'No se reconoció ningún insecto ahí, pero puede ser un animal que hace daño. No lo toques.',
      offline:
        'Para señalar hace falta conexión. Tu foto está guardada: inténtalo más tarde.',
    },
    region: {
      title: 'Tu región',
      chip: 'Región: {{region}}',
      hint: 'Los insectos que viven allí se proponen primero. Se envía con las fotos sin ubicación.',
    },
  },
  de: {
    viewer: {
      open: 'Dein Foto öffnen',
      compare: 'Mit deinem Foto vergleichen',
      point: 'Auf das Insekt zeigen',
      hint: 'Tippe auf das Insekt, oder bewege den Ring mit den Pfeilen.',
      ringAt: 'Der Ring ist {{x}} von links und {{y}} von oben.',
      identify: 'Dieses bestimmen',
      zoomIn: 'Vergrößern',
      zoomOut: 'Verkleinern',
      move: {
        left: 'Nach links',
        up: 'Nach oben',
        down: 'Nach unten',
        right: 'Nach rechts',
      },
      nothing:
        'Dort wurde kein Insekt erkannt. Vergrößere das Foto und tippe auf seine Mitte.',
      nothingButWarning:
        'Dort wurde kein Insekt erkannt, aber vielleicht ist es ein Tier, das wehtun kann. Nicht anfassen.',
      offline:
        'Dafür braucht es eine Verbindung. Dein Foto bleibt gespeichert: Versuche es später noch einmal.',
    },
    region: {
      title: 'Deine Region',
      chip: 'Region: {{region}}',
      hint: 'Insekten, die dort leben, werden zuerst genannt. Sie wird mit Fotos ohne Standort gesendet.',
    },
  },
});
