import {translated} from '../translated';

export const collection = translated({
  en: {
    collection: {
      search: 'Search',
      sort: 'Sort',
      filter: 'Filter',
      filterCount: 'Filter ({{count}})',
      count_one: '{{count, number}} species',
      count_other: '{{count, number}} species',
      noMatch: 'Nothing matches these filters',
      favourite: 'Favourite: {{name}}',
      favouritesOnly: 'Favourites only',
      hasLocation: 'Has a location',
      minRarity: 'At least this rare',
      anyRarity: 'Any',
      loading: 'Opening your collection',
      unreadable_one:
        '{{count, number}} damaged record was set aside. Everything else is here.',
      unreadable_other:
        '{{count, number}} damaged records were set aside. Everything else is here.',
      order: {
        newest: 'Newest first',
        oldest: 'Oldest first',
        nameAscending: 'Name, A–Z',
        nameDescending: 'Name, Z–A',
        rarest: 'Rarest first',
        largest: 'Largest first',
        smallest: 'Smallest first',
      },
    },
    species: {
      learnMore: 'Learn more',
      translate: 'Translate profile',
      observations_one: '{{count, number}} observation',
      observations_other: '{{count, number}} observations',
      noPlace: 'No location',
      deleteObservation: 'Delete the observation of {{date}}',
      deleteObservationTitle: 'Delete this observation?',
      deleteObservationBody: 'Its photo is deleted too. You keep your points.',
      deleteSpecies: 'Delete species',
      deleteSpeciesTitle: 'Delete {{name}}?',
      deleteSpeciesBody_one:
        'The species leaves your collection, with its only observation and photo. You keep your points.',
      deleteSpeciesBody_other:
        'The species leaves your collection, with all {{count, number}} observations and photos. You keep your points.',
    },
  },
  fr: {
    collection: {
      search: 'Rechercher',
      sort: 'Trier',
      filter: 'Filtrer',
      filterCount: 'Filtrer ({{count}})',
      count_one: '{{count, number}} espèce',
      count_other: '{{count, number}} espèces',
      noMatch: 'Rien ne correspond à ces filtres',
      favourite: 'Favori : {{name}}',
      favouritesOnly: 'Favoris seulement',
      hasLocation: 'Avec un lieu',
      minRarity: 'Rareté minimale',
      anyRarity: 'Toutes',
      loading: 'Ouverture de ta collection',
      unreadable_one:
        '{{count, number}} fiche abîmée a été mise de côté. Tout le reste est là.',
      unreadable_other:
        '{{count, number}} fiches abîmées ont été mises de côté. Tout le reste est là.',
      order: {
        newest: 'Les plus récents',
        oldest: 'Les plus anciens',
        nameAscending: 'Nom, A–Z',
        nameDescending: 'Nom, Z–A',
        rarest: 'Les plus rares',
        largest: 'Les plus grands',
        smallest: 'Les plus petits',
      },
    },
    species: {
      learnMore: 'En savoir plus',
      translate: 'Traduire la fiche',
      observations_one: '{{count, number}} observation',
      observations_other: '{{count, number}} observations',
      noPlace: 'Sans lieu',
      deleteObservation: 'Supprimer l’observation du {{date}}',
      deleteObservationTitle: 'Supprimer cette observation ?',
      deleteObservationBody:
        'Sa photo sera supprimée aussi. Tu gardes tes points.',
      deleteSpecies: 'Supprimer l’espèce',
      deleteSpeciesTitle: 'Supprimer {{name}} ?',
      deleteSpeciesBody_one:
        'L’espèce quitte ta collection, avec sa seule observation et sa photo. Tu gardes tes points.',
      deleteSpeciesBody_other:
        'L’espèce quitte ta collection, avec ses {{count, number}} observations et leurs photos. Tu gardes tes points.',
    },
  },
  es: {
    collection: {
      search: 'Buscar',
      sort: 'Ordenar',
      filter: 'Filtrar',
      filterCount: 'Filtrar ({{count}})',
      count_one: '{{count, number}} especie',
      count_other: '{{count, number}} especies',
      noMatch: 'Nada coincide con estos filtros',
      favourite: 'Favorito: {{name}}',
      favouritesOnly: 'Solo favoritos',
      hasLocation: 'Con ubicación',
      minRarity: 'Rareza mínima',
      anyRarity: 'Cualquiera',
      loading: 'Abriendo tu colección',
      unreadable_one:
        'Se apartó {{count, number}} registro dañado. Todo lo demás está aquí.',
      unreadable_other:
        'Se apartaron {{count, number}} registros dañados. Todo lo demás está aquí.',
      order: {
        newest: 'Más recientes',
        oldest: 'Más antiguos',
        nameAscending: 'Nombre, A–Z',
        nameDescending: 'Nombre, Z–A',
        rarest: 'Más raros',
        largest: 'Más grandes',
        smallest: 'Más pequeños',
      },
    },
    species: {
      learnMore: 'Saber más',
      translate: 'Traducir la ficha',
      observations_one: '{{count, number}} observación',
      observations_other: '{{count, number}} observaciones',
      noPlace: 'Sin ubicación',
      deleteObservation: 'Eliminar la observación del {{date}}',
      deleteObservationTitle: '¿Eliminar esta observación?',
      deleteObservationBody:
        'También se elimina su foto. Conservas tus puntos.',
      deleteSpecies: 'Eliminar la especie',
      deleteSpeciesTitle: '¿Eliminar {{name}}?',
      deleteSpeciesBody_one:
        'La especie sale de tu colección, con su única observación y su foto. Conservas tus puntos.',
      deleteSpeciesBody_other:
        'La especie sale de tu colección, con sus {{count, number}} observaciones y sus fotos. Conservas tus puntos.',
    },
  },
  de: {
    collection: {
      search: 'Suchen',
      sort: 'Sortieren',
      filter: 'Filtern',
      filterCount: 'Filtern ({{count}})',
      count_one: '{{count, number}} Art',
      count_other: '{{count, number}} Arten',
      noMatch: 'Nichts passt zu diesen Filtern',
      favourite: 'Favorit: {{name}}',
      favouritesOnly: 'Nur Favoriten',
      hasLocation: 'Mit Fundort',
      minRarity: 'Mindestens so selten',
      anyRarity: 'Alle',
      loading: 'Deine Sammlung wird geöffnet',
      unreadable_one:
        '{{count, number}} beschädigter Eintrag wurde beiseitegelegt. Alles andere ist da.',
      unreadable_other:
        '{{count, number}} beschädigte Einträge wurden beiseitegelegt. Alles andere ist da.',
      order: {
        newest: 'Neueste zuerst',
        oldest: 'Älteste zuerst',
        nameAscending: 'Name, A–Z',
        nameDescending: 'Name, Z–A',
        rarest: 'Seltenste zuerst',
        largest: 'Größte zuerst',
        smallest: 'Kleinste zuerst',
      },
    },
    species: {
      learnMore: 'Mehr erfahren',
      translate: 'Steckbrief übersetzen',
      observations_one: '{{count, number}} Beobachtung',
      observations_other: '{{count, number}} Beobachtungen',
      noPlace: 'Kein Fundort',
      deleteObservation: 'Beobachtung vom {{date}} löschen',
      deleteObservationTitle: 'Diese Beobachtung löschen?',
      deleteObservationBody:
        'Auch das Foto wird gelöscht. Deine Punkte behältst du.',
      deleteSpecies: 'Art löschen',
      deleteSpeciesTitle: '{{name}} löschen?',
      deleteSpeciesBody_one:
        'Die Art verschwindet aus deiner Sammlung, mit ihrer einzigen Beobachtung und dem Foto. Deine Punkte behältst du.',
      deleteSpeciesBody_other:
        'Die Art verschwindet aus deiner Sammlung, mit allen {{count, number}} Beobachtungen und Fotos. Deine Punkte behältst du.',
    },
  },
});
