import type {Messages} from './en';

export const fr: Messages = {
  appName: 'Encyclopédie des insectes',
  actions: {
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    continue: 'Continuer',
    delete: 'Supprimer',
    discard: 'Jeter',
    done: 'Terminé',
    openSettings: 'Ouvrir les réglages',
    retake: 'Reprendre',
    retry: 'Réessayer',
  },
  errors: {
    unreachable:
      'Le serveur est injoignable. Vérifie ta connexion et réessaie.',
    busy: 'Trop d’essais pour le moment. Attends un peu et réessaie.',
    server: 'Le serveur a eu un problème. Réessaie dans un instant.',
    storage:
      'L’enregistrement a échoué. Libère de la place sur cet appareil et réessaie.',
    unreadableTitle: 'Impossible d’ouvrir tes trouvailles',
    unreadableBody:
      'Rien n’a été modifié ni supprimé. Vérifie qu’il reste de la place sur cet appareil, puis réessaie.',
    link: 'Impossible d’ouvrir le lien.',
  },
  safety: {
    noAnswer:
      'Ne touche pas ce que tu ne connais pas. Après une piqûre ou une morsure, appelle tout de suite les secours si tu respires mal ou si le visage ou la gorge gonfle.',
    stung:
      'Piqûre ou morsure ? Si tu respires mal ou si le visage ou la gorge gonfle, appelle tout de suite les secours. Sinon, lave la peau et préviens un adulte.',
  },
  tabs: {
    Home: 'Accueil',
    Collection: 'Collection',
    Identify: 'Identifier',
    Challenges: 'Défis',
    Stats: 'Bilan',
  },
  welcome: {
    tagline:
      'Photographie un insecte. Découvre son nom, et si tu peux le toucher.',
    chooseLanguage: 'Choisis ta langue',
    email: 'E-mail',
    emailHint:
      'Les enfants peuvent utiliser l’adresse d’un parent ou d’un enseignant.',
    emailInvalid: 'Saisis une adresse comme nom@example.com.',
    sendLink: 'Envoyer le lien de connexion',
    continueWith: 'Continuer avec {{provider}}',
    sentByEmail:
      'Nous avons envoyé un lien et un code à {{email}}. Ouvre le lien, ou saisis le code ici.',
    sentToTerminal:
      'Ce serveur n’envoie pas d’e-mails. Le lien et le code pour {{email}} s’affichent dans le terminal du serveur.',
    code: 'Code à six chiffres',
    codeInvalid: 'Le code a six chiffres.',
    codeRefused:
      'Ce code est faux ou a expiré. Vérifie-le, ou demandes-en un nouveau.',
    signIn: 'Se connecter',
    newCode: 'Demander un nouveau code',
    linkReady: 'Ton lien de connexion est prêt.',
    signInHere: 'Se connecter ici',
    openPhoneApp: 'Ouvrir l’appli du téléphone',
    linkRefused: 'Ce lien a expiré ou a déjà servi. Demandes-en un nouveau.',
    socialRefused:
      'La connexion n’a pas abouti. Réessaie, ou utilise ton e-mail.',
    sessionEnded:
      'Reconnecte-toi. Tes trouvailles sont toujours sur cet appareil.',
    accountDeleted:
      'Ton compte, tes photos et tes trouvailles ont été supprimés.',
    deletionUnfinished:
      'La suppression du compte n’est pas terminée. L’appli réessaiera au prochain démarrage ou au retour de la connexion.',
  },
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
  identifying: {
    photo: 'Ta photo',
    working: 'Identification…',
    offline:
      'Tu es hors ligne. La photo est enregistrée en attente et sera identifiée au retour de la connexion.',
    busy: 'Le serveur est occupé. Ta photo est enregistrée et sera identifiée dans un instant.',
    another: 'Prendre une autre photo',
    failure: {
      server: 'Le serveur n’a pas donné de réponse. Ta photo est toujours là.',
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
  result: {
    uncertain: 'Résultat incertain',
    bestGuess: 'Le plus probable : {{name}}',
    anInsect: 'Un insecte',
    yourChoice: 'Ton choix',
    tipFromAfar:
      'Pour une réponse plus sûre, zoome en gardant tes distances, en pleine lumière.',
    larva:
      'On dirait une chenille ou une larve. La taille et les couleurs sont celles de l’adulte.',
    confidence: 'Certitude',
    familyConfidence: 'Certitude sur la famille : {{percent}}',
    lookAlikes: 'Espèces semblables',
    lookAlikesHint: 'L’une d’elles correspond mieux ? Sélectionne-la.',
    save: 'Ajouter à la collection',
    saved: 'Ajouté à ta collection',
    newSpecies: 'Nouvelle espèce',
    newBadge: 'Nouveau badge',
    viewSpecies: 'Voir dans la collection',
    next: 'Photo suivante',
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
  profile: {
    behaviour: 'Comportement',
    size: 'Taille',
    habitat: 'Où il vit',
    family: 'Famille',
    order: 'Ordre : {{name}} ({{latin}})',
    colours: 'Couleurs',
    rarity: 'Rareté',
    bodyLength: 'Longueur du corps',
    wingspan: 'Envergure',
    mm: '{{mm, number}} mm',
    mmRange: '{{min, number}}–{{max, number}} mm',
    thisInsect: 'Cet insecte, en moyenne',
    inherited: {
      genus: 'Habituel dans son genre, {{name}}',
      family: 'Habituel dans sa famille : {{name}}',
      order: 'Habituel dans son ordre : {{name}}',
    },
    rarityNote:
      'Indique s’il est peu signalé. Ce n’est pas un statut de conservation.',
    rarityEstimate:
      'Une estimation, qui indique s’il est peu signalé. Ce n’est pas un statut de conservation.',
    map: 'Carte du lieu de la trouvaille',
  },
  rarity: {
    level1: 'Très commun',
    level2: 'Commun',
    level3: 'Peu commun',
    level4: 'Rare',
    level5: 'Très rare',
  },
  things: {
    sandGrain: 'Un grain de sable',
    sesameSeed: 'Une graine de sésame',
    riceGrain: 'Un grain de riz',
    pea: 'Un petit pois',
    fingernail: 'Un ongle',
    coin: 'Une pièce de monnaie',
    paperClip: 'Un trombone',
    key: 'Une clé',
    bankCard: 'Une carte bancaire',
    pen: 'Un stylo',
    dinnerPlate: 'Une assiette',
  },
  colours: {
    red: 'Rouge',
    orange: 'Orange',
    yellow: 'Jaune',
    green: 'Vert',
    blue: 'Bleu',
    purple: 'Violet',
    brown: 'Brun',
    black: 'Noir',
    white: 'Blanc',
    grey: 'Gris',
  },
  regions: {
    worldwide: 'Presque partout dans le monde',
    'north-america': 'Amérique du Nord',
    'western-north-america': 'Ouest de l’Amérique du Nord',
    'eastern-north-america': 'Est de l’Amérique du Nord',
    'central-america': 'Mexique, Amérique centrale et Caraïbes',
    'south-america': 'Amérique du Sud',
    europe: 'Europe',
    'north-africa-middle-east': 'Afrique du Nord et Moyen-Orient',
    'sub-saharan-africa': 'Afrique subsaharienne',
    'northern-asia': 'Asie du Nord et de l’Est',
    'southern-asia': 'Asie du Sud et du Sud-Est',
    australia: 'Australie',
    'new-zealand-pacific': 'Nouvelle-Zélande et Pacifique',
  },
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
  challenges: {
    period: {daily: 'Défi du jour', weekly: 'Défi de la semaine'},
    status: {
      active: 'Pas encore trouvé',
      completed: 'Réussi',
      expired: 'Expiré',
    },
    points_one: '+{{count, number}} point',
    points_other: '+{{count, number}} points',
    daysLeft: 'Encore {{days}} j {{hours}} h',
    hoursLeft: 'Encore {{hours}} h {{minutes}} min',
    lookOnly:
      'Une photo suffit. Inutile de toucher ou d’attraper quoi que ce soit.',
    history: 'Historique',
    noHistory: 'Les défis réussis et expirés apparaîtront ici.',
  },
  challengeTitles: {
    anyNew: 'Trouve une espèce nouvelle pour toi',
    red: 'Trouve un insecte rouge',
    green: 'Trouve un insecte vert',
    brown: 'Trouve un insecte brun',
    blue: 'Trouve un insecte bleu',
    white: 'Trouve un insecte blanc',
    Coleoptera: 'Trouve un coléoptère',
    Diptera: 'Trouve une mouche',
    Lepidoptera: 'Trouve un papillon de jour ou de nuit',
    Odonata: 'Trouve une libellule ou une demoiselle',
    Coccinellidae: 'Trouve une coccinelle',
    Pieridae: 'Trouve une piéride, un papillon blanc ou jaune',
    Acrididae: 'Trouve un criquet',
  },
  reminders: {
    title: 'Un défi t’attend',
    body: 'Trouveras-tu l’insecte du jour ?',
  },
  stats: {
    points: 'Points',
    species: 'Espèces',
    observations: 'Observations',
    completed: 'Défis réussis',
    successRate: 'Taux de réussite',
    streak: 'Série en cours',
    bestStreak: 'Meilleure série',
    days_one: '{{count, number}} jour',
    days_other: '{{count, number}} jours',
    perWeek: 'Observations par semaine',
    rarest: 'Trouvailles les plus rares',
    badges: 'Badges',
    noBadges: 'Enregistre ta première espèce pour gagner un badge.',
  },
  badges: {
    species_one: 'Première espèce',
    species_other: '{{count}} espèces',
    streak: 'Série de {{count}} jours',
    challenges: '{{count}} défis',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    theme: 'Thème',
    themes: {system: 'Système', light: 'Clair', dark: 'Sombre'},
    location: 'Localisation',
    locationHint:
      'Note le lieu de chaque trouvaille, à 100 m près, et aide à choisir la bonne espèce.',
    locationDenied:
      'La localisation n’est pas autorisée pour cette appli. Autorise-la dans les réglages de l’appareil, puis active-la ici.',
    reminders: 'Rappels de défis',
    remindersHint: 'Une notification chaque après-midi.',
    remindersDenied:
      'Les notifications ne sont pas autorisées pour cette appli. Autorise-les dans les réglages de l’appareil, puis active les rappels.',
    remindersPhoneOnly: 'Les rappels demandent l’appli du téléphone.',
    account: 'Compte',
    keptOnDevice:
      'Tes trouvailles sont gardées sur cet appareil seulement. Elles restent quand tu te déconnectes, mais n’apparaissent pas sur d’autres appareils, et disparaissent si tu supprimes l’appli.',
    signOut: 'Se déconnecter',
    about: 'À propos',
    model: 'Les photos sont identifiées par {{model}}.',
    standIn:
      'Il remplace le modèle habituel, que ce serveur n’a pas pu utiliser, et se trompe sans doute plus souvent.',
    disclaimer:
      'Une identification peut être fausse. Les fiches ont été écrites par un modèle de langage et ne sont pas un avis médical.',
  },
  deleteAccount: {
    title: 'Supprimer le compte',
    body: 'Cela supprime tes trouvailles, tes points et tes badges sur cet appareil, tes photos sur le serveur et le compte {{email}}. C’est définitif. Les autres appareils qui utilisent ce compte sont déconnectés et gardent leurs trouvailles.',
    word: 'SUPPRIMER',
    prompt: 'Écris {{word}} pour confirmer',
    confirm: 'Tout supprimer',
  },
  credits: {
    title: 'Crédits',
    data: 'Noms, tailles et comptages',
    models: 'Modèles de reconnaissance',
    photos: 'Photos d’exemple',
    design: 'Police et icônes',
    software: 'Logiciels',
  },
};
