import {translated} from '../translated';

export const danger = translated({
  en: {
    safety: {
      noAnswer: 'Don’t touch what you can’t name.',
      stung: 'Stung or bitten?',
    },
    danger: {
      label: 'Danger level',
      level: {
        harmless: 'Harmless',
        mild: 'Mild',
        caution: 'Caution',
        dangerous: 'Dangerous',
      },
      advice: {
        mild: 'Better not touch',
        caution: 'Don’t touch',
        dangerous: 'Keep away',
      },
      ease: {
        touch: 'Safe to touch gently',
        probably: 'Probably safe, but just look',
        look: 'Look, but leave it be',
      },
      worstOfGroup: 'The worst in this group',
      levelOf: '{{name}}: {{level}}',
      stage: {
        adult: 'The adult',
        caterpillar: 'The caterpillar',
        larva: 'The larva',
      },
      cause: {
        lookAlike: 'It could also be {{phrase}}.',
        mayBe: 'It may be {{phrase}}.',
        neighbour: 'There may also be {{phrase}} in the photo.',
      },
      marked: 'Another animal that can hurt is marked on the photo.',
      thisPhoto: 'About this photo: {{line}}',
      animal: {
        'spider-or-tick': 'a spider or a tick',
        scorpion: 'a scorpion',
        'centipede-or-millipede': 'a centipede or a millipede',
      },
      animalNote: {
        'spider-or-tick': 'They are not insects, and some bite.',
        scorpion: 'They are not insects, and they sting.',
        'centipede-or-millipede':
          'They are not insects, and some bite or irritate the skin.',
      },
      unclear:
        'The photo is not clear enough to rule out an insect that can hurt.',
    },
  },
  fr: {
    safety: {
      noAnswer: 'Ne touche pas ce que tu ne connais pas.',
      stung: 'Piqûre ou morsure ?',
    },
    danger: {
      label: 'Niveau de danger',
      level: {
        harmless: 'Inoffensif',
        mild: 'Risque léger',
        caution: 'Prudence',
        dangerous: 'Dangereux',
      },
      advice: {
        mild: 'Mieux vaut ne pas le prendre',
        caution: 'Ne touche pas',
        dangerous: 'Reste à distance',
      },
      ease: {
        touch: 'Tu peux le toucher doucement',
        probably: 'Sans doute sans risque, mais regarde seulement',
        look: 'Regarde, mais laisse-le tranquille',
      },
      worstOfGroup: 'Le pire de ce groupe',
      levelOf: '{{name}} : {{level}}',
      stage: {adult: 'L’adulte', caterpillar: 'La chenille', larva: 'La larve'},
      cause: {
        lookAlike: 'Ce pourrait aussi être {{phrase}}.',
        mayBe: 'C’est peut-être {{phrase}}.',
        neighbour: 'Il y a peut-être aussi {{phrase}} sur la photo.',
      },
      marked: 'Un autre animal qui peut faire mal est encadré sur la photo.',
      thisPhoto: 'Pour cette photo : {{line}}',
      animal: {
        'spider-or-tick': 'une araignée ou une tique',
        scorpion: 'un scorpion',
        'centipede-or-millipede': 'un mille-pattes',
      },
      animalNote: {
        'spider-or-tick': 'Ce ne sont pas des insectes, et certaines mordent.',
        scorpion: 'Ce ne sont pas des insectes, et ils piquent.',
        'centipede-or-millipede':
          'Ce ne sont pas des insectes, et certains mordent ou irritent la peau.',
      },
      unclear:
        'La photo n’est pas assez claire pour exclure un insecte qui peut faire mal.',
    },
  },
  es: {
    safety: {
      noAnswer: 'No toques lo que no conoces.',
      stung: '¿Te picó o te mordió?',
    },
    danger: {
      label: 'Nivel de peligro',
      level: {
        harmless: 'Inofensivo',
        mild: 'Riesgo leve',
        caution: 'Cuidado',
        dangerous: 'Peligroso',
      },
      advice: {
        mild: 'Mejor no lo agarres',
        caution: 'No lo toques',
        dangerous: 'Mantente lejos',
      },
      ease: {
        touch: 'Puedes tocarlo con suavidad',
        probably: 'Parece seguro, pero solo míralo',
        look: 'Míralo, pero déjalo tranquilo',
      },
      worstOfGroup: 'El peor de este grupo',
      levelOf: '{{name}}: {{level}}',
      stage: {adult: 'El adulto', caterpillar: 'La oruga', larva: 'La larva'},
      cause: {
        lookAlike: 'También podría ser {{phrase}}.',
        mayBe: 'Puede ser {{phrase}}.',
        neighbour: 'Puede que también haya {{phrase}} en la foto.',
      },
      marked: 'En la foto está marcado otro animal que puede hacer daño.',
      thisPhoto: 'Sobre esta foto: {{line}}',
      animal: {
        'spider-or-tick': 'una araña o una garrapata',
        scorpion: 'un escorpión',
        'centipede-or-millipede': 'un ciempiés o un milpiés',
      },
      animalNote: {
        'spider-or-tick': 'No son insectos, y algunas muerden.',
        scorpion: 'No son insectos, y pican.',
        'centipede-or-millipede':
          'No son insectos, y algunos muerden o irritan la piel.',
      },
      unclear:
        'La foto no es lo bastante clara para descartar un insecto que haga daño.',
    },
  },
  de: {
    safety: {
      noAnswer: 'Fass nichts an, was du nicht kennst.',
      stung: 'Gestochen oder gebissen?',
    },
    danger: {
      label: 'Gefahrenstufe',
      level: {
        harmless: 'Harmlos',
        mild: 'Geringe Gefahr',
        caution: 'Vorsicht',
        dangerous: 'Gefährlich',
      },
      advice: {
        mild: 'Lieber nicht in die Hand nehmen',
        caution: 'Nicht anfassen',
        dangerous: 'Abstand halten',
      },
      ease: {
        touch: 'Sanft anfassen ist in Ordnung',
        probably: 'Wohl ungefährlich, aber nur anschauen',
        look: 'Anschauen und in Ruhe lassen',
      },
      worstOfGroup: 'Im schlimmsten Fall in dieser Gruppe',
      levelOf: '{{name}}: {{level}}',
      stage: {
        adult: 'Das erwachsene Tier',
        caterpillar: 'Die Raupe',
        larva: 'Die Larve',
      },
      cause: {
        lookAlike: 'Auch möglich: {{phrase}}.',
        mayBe: 'Vielleicht ist es {{phrase}}.',
        neighbour: 'Auf dem Foto ist vielleicht auch {{phrase}}.',
      },
      marked: 'Auf dem Foto ist noch ein Tier markiert, das wehtun kann.',
      thisPhoto: 'Zu diesem Foto: {{line}}',
      animal: {
        'spider-or-tick': 'eine Spinne oder Zecke',
        scorpion: 'ein Skorpion',
        'centipede-or-millipede': 'ein Hundert- oder Tausendfüßer',
      },
      animalNote: {
        'spider-or-tick': 'Sie sind keine Insekten, und manche beißen.',
        scorpion: 'Skorpione sind keine Insekten, und sie stechen.',
        'centipede-or-millipede':
          'Sie sind keine Insekten, und manche beißen oder reizen die Haut.',
      },
      unclear:
        'Das Foto ist nicht deutlich genug, um ein Insekt auszuschließen, das wehtun kann.',
    },
  },
});
