import {translated} from '../translated';

export const result = translated({
  en: {
    result: {
      uncertain: 'Uncertain match',
      bestGuess: 'Best guess: {{name}}',
      anInsect: 'An insect',
      larva:
        'This looks like a caterpillar or larva. Size and colours are the adult’s.',
      confidence: 'Confidence',
      familyConfidence: 'Sure of the family: {{percent}}',
      lookAlikes: 'Look-alikes',
      compare: 'Compare the candidates',
      whichOne: 'Which one is it?',
      lookAlikesHint: 'Compare with your photo, then tap the one that fits.',
      save: 'Save to collection',
      saved: 'Saved to your collection',
      newSpecies: 'New species',
      newBadge: 'New badge',
      viewSpecies: 'See it in the collection',
      next: 'Next photo',
    },
  },
  fr: {
    result: {
      uncertain: 'Résultat incertain',
      bestGuess: 'Le plus probable : {{name}}',
      anInsect: 'Un insecte',
      larva:
        'On dirait une chenille ou une larve. La taille et les couleurs sont celles de l’adulte.',
      confidence: 'Certitude',
      familyConfidence: 'Certitude sur la famille : {{percent}}',
      lookAlikes: 'Espèces semblables',
      compare: 'Comparer les candidats',
      whichOne: 'Lequel est-ce ?',
      lookAlikesHint:
        'Compare avec ta photo, puis choisis celui qui correspond.',
      save: 'Ajouter à la collection',
      saved: 'Ajouté à ta collection',
      newSpecies: 'Nouvelle espèce',
      newBadge: 'Nouveau badge',
      viewSpecies: 'Voir dans la collection',
      next: 'Photo suivante',
    },
  },
  es: {
    result: {
      uncertain: 'Resultado dudoso',
      bestGuess: 'Lo más probable: {{name}}',
      anInsect: 'Un insecto',
      larva:
        'Parece una oruga o una larva. El tamaño y los colores son los del adulto.',
      confidence: 'Certeza',
      familyConfidence: 'Certeza sobre la familia: {{percent}}',
      lookAlikes: 'Especies parecidas',
      compare: 'Comparar los candidatos',
      whichOne: '¿Cuál es?',
      lookAlikesHint: 'Compara con tu foto y elige el que encaje.',
      save: 'Guardar en la colección',
      saved: 'Guardado en tu colección',
      newSpecies: 'Especie nueva',
      newBadge: 'Nueva insignia',
      viewSpecies: 'Ver en la colección',
      next: 'Siguiente foto',
    },
  },
  de: {
    result: {
      uncertain: 'Unsicherer Treffer',
      bestGuess: 'Am ehesten: {{name}}',
      anInsect: 'Ein Insekt',
      larva:
        'Das sieht aus wie eine Raupe oder Larve. Größe und Farben gelten für das erwachsene Tier.',
      confidence: 'Treffsicherheit',
      familyConfidence: 'Treffsicherheit bei der Familie: {{percent}}',
      lookAlikes: 'Ähnliche Arten',
      compare: 'Kandidaten vergleichen',
      whichOne: 'Welche Art ist es?',
      lookAlikesHint: 'Vergleiche mit deinem Foto und tippe die passende an.',
      save: 'In Sammlung speichern',
      saved: 'In deiner Sammlung gespeichert',
      newSpecies: 'Neue Art',
      newBadge: 'Neues Abzeichen',
      viewSpecies: 'In der Sammlung ansehen',
      next: 'Nächstes Foto',
    },
  },
});
