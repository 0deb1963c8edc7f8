import {translated} from '../translated';

export const danger = translated({
  en: {
    safety: {
      noAnswer:
        'Don’t touch what you can’t name. After a sting or bite, call emergency services at once if breathing is hard or the face or throat swells.',
      stung:
        'Stung or bitten? If breathing is hard or the face or throat swells, call emergency services at once. Otherwise wash it and tell an adult.',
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
        harmless: 'Safe to touch gently',
        mild: 'Better not to handle it',
        caution: 'Don’t touch',
        dangerous: 'Keep away',
      },
      probablyHarmless: 'Probably safe, but just look',
      couldBe: 'It could also be {{phrase}}.',
      unclear:
        'The photo is not clear enough to rule out an insect that can hurt.',
    },
  },
  fr: {
    safety: {
      noAnswer:
        'Ne touche pas ce que tu ne connais pas. Après une piqûre ou une morsure, appelle tout de suite les secours si tu respires mal ou si le visage ou la gorge gonfle.',
      stung:
        'Piqûre ou morsure ? Si tu respires mal ou si le visage ou la gorge gonfle, appelle tout de suite les secours. Sinon, lave la peau et préviens un adulte.',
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
        harmless: 'Tu peux le toucher doucement',
        mild: 'Mieux vaut ne pas le prendre',
        caution: 'Ne touche pas',
        dangerous: 'Reste à distance',
      },
      probablyHarmless: 'Sans doute sans risque, mais regarde seulement',
      couldBe: 'Ce pourrait aussi être {{phrase}}.',
      unclear:
        'La photo n’est pas assez claire pour exclure un insecte qui peut faire mal.',
    },
  },
  es: {
    safety: {
      noAnswer:
        'No toques lo que no conoces. Tras una picadura o mordedura, llama enseguida a emergencias si cuesta respirar o se hincha la cara o la garganta.',
      stung:
        '¿Te picó o te mordió? Si cuesta respirar o se hincha la cara o la garganta, llama enseguida a emergencias. Si no, lava la piel y avisa a un adulto.',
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
        harmless: 'Puedes tocarlo con suavidad',
        mild: 'Mejor no lo agarres',
        caution: 'No lo toques',
        dangerous: 'Mantente lejos',
      },
      probablyHarmless: 'Parece seguro, pero solo míralo',
      couldBe: 'También podría ser {{phrase}}.',
      unclear:
        'La foto no es lo bastante clara para descartar un insecto que haga daño.',
    },
  },
  de: {
    safety: {
      noAnswer:
        'Fass nichts an, was du nicht kennst. Wähle sofort den Notruf, wenn nach einem Stich oder Biss das Atmen schwerfällt oder Gesicht oder Hals anschwellen.',
      stung:
        'Gestochen oder gebissen? Fällt das Atmen schwer oder schwellen Gesicht oder Hals an, wähle sofort den Notruf. Sonst wasch die Stelle und sag einem Erwachsenen Bescheid.',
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
        harmless: 'Sanft anfassen ist in Ordnung',
        mild: 'Lieber nicht in die Hand nehmen',
        caution: 'Nicht anfassen',
        dangerous: 'Abstand halten',
      },
      probablyHarmless: 'Wohl ungefährlich, aber nur anschauen',
      couldBe: 'Auch möglich: {{phrase}}.',
      unclear:
        'Das Foto ist nicht deutlich genug, um ein Insekt auszuschließen, das wehtun kann.',
    },
  },
});
