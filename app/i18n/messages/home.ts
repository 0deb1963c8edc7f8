import {translated} from '../translated';

export const home = translated({
  en: {
    home: {
      headline: 'What’s that insect?',
      empty: 'No discoveries yet. Photograph your first insect.',
      waiting: 'Waiting photos ({{count, number}})',
      showAll: 'Show all',
      retryAll: 'Retry all',
      status: {
        pending: 'Waiting to be identified',
        identifying: 'Identifying…',
        identified: 'Ready to save',
        failed: 'Could not be identified',
        unrecognised: 'No insect recognised',
      },
    },
  },
  fr: {
    home: {
      headline: 'Quel est cet insecte ?',
      empty: 'Pas encore de découverte. Photographie ton premier insecte.',
      waiting: 'Photos en attente ({{count, number}})',
      showAll: 'Tout afficher',
      retryAll: 'Tout réessayer',
      status: {
        pending: 'En attente d’identification',
        identifying: 'Identification…',
        identified: 'Prête à enregistrer',
        failed: 'Identification impossible',
        unrecognised: 'Aucun insecte reconnu',
      },
    },
  },
  es: {
    home: {
      headline: '¿Qué insecto es?',
      empty: 'Aún no hay descubrimientos. Fotografía tu primer insecto.',
      waiting: 'Fotos en espera ({{count, number}})',
      showAll: 'Ver todas',
      retryAll: 'Reintentar todas',
      status: {
        pending: 'Pendiente de identificar',
        identifying: 'Identificando…',
        identified: 'Lista para guardar',
        failed: 'No se pudo identificar',
        unrecognised: 'No se reconoció ningún insecto',
      },
    },
  },
  de: {
    home: {
      headline: 'Welches Insekt ist das?',
      empty: 'Noch keine Entdeckungen. Fotografiere dein erstes Insekt.',
      waiting: 'Wartende Fotos ({{count, number}})',
      showAll: 'Alle zeigen',
      retryAll: 'Alle erneut versuchen',
      status: {
        pending: 'Wartet auf Bestimmung',
        identifying: 'Wird bestimmt…',
        identified: 'Bereit zum Speichern',
        failed: 'Bestimmung fehlgeschlagen',
        unrecognised: 'Kein Insekt erkannt',
      },
    },
  },
});
