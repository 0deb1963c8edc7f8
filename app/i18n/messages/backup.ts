import {translated} from '../translated';

export const backup = translated({
  en: {
    backup: {
      title: 'Backup',
      question: 'Back up your finds?',
      terms:
        'A copy on the server brings your finds back if this device is lost. Places are left out. Anyone who can sign in with {{email}} can restore them.',
      yes: 'Back up',
      no: 'No thanks',
      last: 'Last backup: {{time}}',
      never: 'No backup yet.',
      behind: 'Backing up…',
      kept: 'That backup stays on the server, unchanged, until you delete it.',
      obstacle: {
        server: 'Waiting for the server. It will carry on by itself.',
        storage:
          'This device is out of space. Free some, and it will carry on by itself.',
      },
      limit: {
        records:
          'The backup is full, so your newest finds are on this device only. One backup holds {{megabytes}} MB, about 50,000 finds, and an account’s backups share a limit too. Delete an old backup or some finds.',
        photos:
          'The server has no room for more photos, so the backup lacks some. Delete an old backup or some finds.',
      },
      all: 'All backups',
      loading: 'Loading backups',
      none: 'This account has no backups.',
      onlyIntoEmpty:
        'Each device keeps a backup of its own. One can be restored only into an empty collection, so that finds never get mixed up.',
      finds_one: '{{count, number}} find',
      finds_other: '{{count, number}} finds',
      own: 'From this device',
      unfinished: 'Unfinished: it may lack some finds.',
      deleteTitle: 'Delete this backup?',
      deleteBody:
        'Its finds and their photos can then never be restored. Finds that are on a device stay there.',
      deleteOwn: 'This also switches this device’s backup off.',
      changed:
        'That backup has just changed, so it was not deleted. Look at it again.',
    },
    restore: {
      offer: 'Restore your finds?',
      offerBody:
        'This account has finds in backup. Restore them before you save a new one.',
      action: 'Restore',
      title: 'Restore this backup?',
      body: 'Its finds, photos and points are copied to this device, without places. The device that made it keeps its own.',
      underWay: 'Restoring…',
      finds: 'Finds: {{done, number}} of {{total, number}}',
      photos: 'Photos: {{done, number}} of {{total, number}}',
      done: 'Your finds are back',
      stopped: 'The restore was cut short',
      cutShort: 'The backup was deleted before all of it was copied.',
      photosGone_one: '{{count, number}} photo was no longer on the server.',
      photosGone_other:
        '{{count, number}} photos were no longer on the server.',
    },
  },
  fr: {
    backup: {
      title: 'Sauvegarde',
      question: 'Sauvegarder tes trouvailles ?',
      terms:
        'Une copie sur le serveur permet de retrouver tes trouvailles si cet appareil est perdu. Les lieux n’y figurent pas. Toute personne qui peut se connecter avec {{email}} peut les restaurer.',
      yes: 'Sauvegarder',
      no: 'Non merci',
      last: 'Dernière sauvegarde : {{time}}',
      never: 'Pas encore de sauvegarde.',
      behind: 'Sauvegarde en cours…',
      kept: 'Cette sauvegarde reste sur le serveur, inchangée, jusqu’à ce que tu la supprimes.',
      obstacle: {
        server: 'En attente du serveur. Cela reprendra tout seul.',
        storage:
          'Cet appareil n’a plus de place. Libères-en, et cela reprendra tout seul.',
      },
      limit: {
        records:
          'La sauvegarde est pleine : tes dernières trouvailles ne sont que sur cet appareil. Une sauvegarde contient {{megabytes}} Mo, soit environ 50 000 trouvailles, et celles d’un compte ont aussi une limite commune. Supprime une ancienne sauvegarde ou des trouvailles.',
        photos:
          'Le serveur n’a plus de place pour d’autres photos : il en manque dans la sauvegarde. Supprime une ancienne sauvegarde ou des trouvailles.',
      },
      all: 'Toutes les sauvegardes',
      loading: 'Chargement des sauvegardes',
      none: 'Ce compte n’a aucune sauvegarde.',
      onlyIntoEmpty:
        'Chaque appareil a sa propre sauvegarde. On ne peut en restaurer une que dans une collection vide, pour que les trouvailles ne se mélangent jamais.',
      finds_one: '{{count, number}} trouvaille',
      finds_other: '{{count, number}} trouvailles',
      own: 'De cet appareil',
      unfinished: 'Inachevée : il peut y manquer des trouvailles.',
      deleteTitle: 'Supprimer cette sauvegarde ?',
      deleteBody:
        'Ses trouvailles et leurs photos ne pourront plus jamais être restaurées. Celles qui sont sur un appareil y restent.',
      deleteOwn: 'Cela désactive aussi la sauvegarde de cet appareil.',
      changed:
        'Cette sauvegarde vient de changer et n’a pas été supprimée. Regarde-la de nouveau.',
    },
    restore: {
      offer: 'Restaurer tes trouvailles ?',
      offerBody:
        'Ce compte a des trouvailles sauvegardées. Restaure-les avant d’en enregistrer une nouvelle.',
      action: 'Restaurer',
      title: 'Restaurer cette sauvegarde ?',
      body: 'Ses trouvailles, photos et points sont copiés sur cet appareil, sans les lieux. L’appareil qui l’a faite garde les siens.',
      underWay: 'Restauration en cours…',
      finds: 'Trouvailles : {{done, number}} sur {{total, number}}',
      photos: 'Photos : {{done, number}} sur {{total, number}}',
      done: 'Tes trouvailles sont de retour',
      stopped: 'La restauration a été interrompue',
      cutShort:
        'La sauvegarde a été supprimée avant d’être entièrement copiée.',
      photosGone_one: '{{count, number}} photo n’était plus sur le serveur.',
      photosGone_other:
        '{{count, number}} photos n’étaient plus sur le serveur.',
    },
  },
  es: {
    backup: {
      title: 'Copia de seguridad',
      question: '¿Hacer una copia de tus hallazgos?',
      terms:
        'Una copia en el servidor recupera tus hallazgos si se pierde este dispositivo. No incluye los lugares. Cualquiera que pueda iniciar sesión con {{email}} puede restaurarlos.',
      yes: 'Hacer copia',
      no: 'No, gracias',
      last: 'Última copia: {{time}}',
      never: 'Aún no hay copia.',
      behind: 'Haciendo la copia…',
      kept: 'Esa copia sigue en el servidor, sin cambios, hasta que la elimines.',
      obstacle: {
        server: 'Esperando al servidor. Continuará automáticamente.',
        storage:
          'Este dispositivo no tiene espacio. Libera un poco y continuará automáticamente.',
      },
      limit: {
        records:
          'La copia está llena, así que tus últimos hallazgos solo están en este dispositivo. Una copia admite {{megabytes}} MB, unos 50 000 hallazgos, y las de una cuenta comparten además un límite. Elimina una copia antigua o algunos hallazgos.',
        photos:
          'El servidor no tiene sitio para más fotos, así que faltan algunas en la copia. Elimina una copia antigua o algunos hallazgos.',
      },
      all: 'Todas las copias',
      loading: 'Cargando las copias',
      none: 'Esta cuenta no tiene copias.',
      onlyIntoEmpty:
        'Cada dispositivo tiene su propia copia. Solo se puede restaurar en una colección vacía, para que los hallazgos nunca se mezclen.',
      finds_one: '{{count, number}} hallazgo',
      finds_other: '{{count, number}} hallazgos',
      own: 'De este dispositivo',
      unfinished: 'Sin terminar: pueden faltar hallazgos.',
      deleteTitle: '¿Eliminar esta copia?',
      deleteBody:
        'Sus hallazgos y sus fotos ya no se podrán restaurar. Los que están en un dispositivo se quedan allí.',
      deleteOwn: 'Esto también desactiva la copia de este dispositivo.',
      changed:
        'Esa copia acaba de cambiar y no se ha eliminado. Revísala de nuevo.',
    },
    restore: {
      offer: '¿Restaurar tus hallazgos?',
      offerBody:
        'Esta cuenta tiene hallazgos en copia de seguridad. Restáuralos antes de guardar uno nuevo.',
      action: 'Restaurar',
      title: '¿Restaurar esta copia?',
      body: 'Sus hallazgos, fotos y puntos se copian a este dispositivo, sin los lugares. El dispositivo que la hizo conserva los suyos.',
      underWay: 'Restaurando…',
      finds: 'Hallazgos: {{done, number}} de {{total, number}}',
      photos: 'Fotos: {{done, number}} de {{total, number}}',
      done: 'Tus hallazgos han vuelto',
      stopped: 'La restauración se interrumpió',
      cutShort: 'La copia se eliminó antes de copiarse entera.',
      photosGone_one: '{{count, number}} foto ya no estaba en el servidor.',
      photosGone_other: '{{count, number}} fotos ya no estaban en el servidor.',
    },
  },
  de: {
    backup: {
      title: 'Sicherung',
      question: 'Deine Funde sichern?',
      terms:
        'Eine Kopie auf dem Server bringt deine Funde zurück, wenn dieses Gerät verloren geht. Fundorte sind nicht dabei. Wer sich mit {{email}} anmelden kann, kann deine Funde wiederherstellen.',
      yes: 'Sichern',
      no: 'Nein, danke',
      last: 'Letzte Sicherung: {{time}}',
      never: 'Noch keine Sicherung.',
      behind: 'Wird gesichert …',
      kept: 'Diese Sicherung bleibt unverändert auf dem Server, bis du sie löschst.',
      obstacle: {
        server: 'Warten auf den Server. Es geht von selbst weiter.',
        storage:
          'Auf diesem Gerät ist kein Platz mehr. Schaffe Platz, dann geht es von selbst weiter.',
      },
      limit: {
        records:
          'Die Sicherung ist voll, deine neuesten Funde liegen nur auf diesem Gerät. Eine Sicherung fasst {{megabytes}} MB, etwa 50.000 Funde, und alle Sicherungen eines Kontos teilen sich zudem eine Grenze. Lösche eine alte Sicherung oder einige Funde.',
        photos:
          'Der Server hat keinen Platz für weitere Fotos, daher fehlen einige in der Sicherung. Lösche eine alte Sicherung oder einige Funde.',
      },
      all: 'Alle Sicherungen',
      loading: 'Sicherungen werden geladen',
      none: 'Dieses Konto hat keine Sicherungen.',
      onlyIntoEmpty:
        'Jedes Gerät hat seine eigene Sicherung. Wiederherstellen lässt sie sich nur in eine leere Sammlung, damit sich Funde nie vermischen.',
      finds_one: '{{count, number}} Fund',
      finds_other: '{{count, number}} Funde',
      own: 'Von diesem Gerät',
      unfinished: 'Unvollständig: Es können Funde fehlen.',
      deleteTitle: 'Diese Sicherung löschen?',
      deleteBody:
        'Die Funde und Fotos darin lassen sich dann nie mehr wiederherstellen. Funde auf einem Gerät bleiben dort.',
      deleteOwn: 'Das schaltet auch die Sicherung dieses Geräts aus.',
      changed:
        'Diese Sicherung hat sich gerade geändert und wurde nicht gelöscht. Sieh sie dir noch einmal an.',
    },
    restore: {
      offer: 'Deine Funde wiederherstellen?',
      offerBody:
        'Dieses Konto hat gesicherte Funde. Stelle sie wieder her, bevor du einen neuen speicherst.',
      action: 'Wiederherstellen',
      title: 'Diese Sicherung wiederherstellen?',
      body: 'Die Funde, Fotos und Punkte darin werden ohne Fundorte auf dieses Gerät kopiert. Das Gerät, von dem sie stammt, behält seine eigenen.',
      underWay: 'Wird wiederhergestellt …',
      finds: 'Funde: {{done, number}} von {{total, number}}',
      photos: 'Fotos: {{done, number}} von {{total, number}}',
      done: 'Deine Funde sind wieder da',
      stopped: 'Die Wiederherstellung wurde abgebrochen',
      cutShort: 'Die Sicherung wurde gelöscht, bevor alles kopiert war.',
      photosGone_one: '{{count, number}} Foto war nicht mehr auf dem Server.',
      photosGone_other:
        '{{count, number}} Fotos waren nicht mehr auf dem Server.',
    },
  },
});
