import {translated} from '../translated';

export const account = translated({
  en: {
    welcome: {
      tagline:
        'Photograph an insect. Learn what it is, and whether it is safe to touch.',
      chooseLanguage: 'Choose your language',
      email: 'Email',
      emailHint: 'Children can use a parent’s or a teacher’s address.',
      emailInvalid: 'Enter an address like name@example.com.',
      sendLink: 'Send sign-in link',
      continueWith: 'Continue with {{provider}}',
      sentByEmail:
        'We sent a link and a code to {{email}}. Open the link, or type the code here.',
      sentToTerminal:
        'This server sends no mail. The link and the code for {{email}} appear in the server’s terminal.',
      code: 'Six-digit code',
      codeInvalid: 'The code has six digits.',
      codeRefused:
        'That code is wrong or has expired. Check it, or ask for a new one.',
      signIn: 'Sign in',
      newCode: 'Ask for a new code',
      linkReady: 'Your sign-in link is ready.',
      signInHere: 'Sign in here',
      openPhoneApp: 'Open the phone app',
      linkRefused:
        'That link has expired or was already used. Ask for a new one.',
      socialRefused:
        'That sign-in did not go through. Try again, or use your email.',
      sessionEnded:
        'Please sign in again. Your finds are still on this device.',
      accountDeleted:
        'The account that was last used here has been deleted, with its photos and finds.',
      deletionUnfinished:
        'The account that was last used here is not fully deleted yet. The app will try again when it next starts or reconnects.',
      sharedAddress:
        'Everyone who signs in here with one address shares one collection, and can delete it. An address like name+mia@example.com starts a separate, empty one; most mailboxes deliver it to name@example.com.',
      undeliverable: 'No mailbox has this address. Check its spelling.',
      mailFailed:
        'The server can’t send mail just now. Try again later, or tell whoever runs it.',
      codeLocked:
        'After too many wrong codes, codes are paused for {{time}}. The link in the mail still works.',
      mailLocked:
        'After too many requests, no more mail is sent for {{time}}. Links already sent still work.',
      minutes_one: '{{count}} minute',
      minutes_other: '{{count}} minutes',
      hours_one: '{{count}} hour',
      hours_other: '{{count}} hours',
      deletionUnderWay: 'Deleting the account…',
      deletionNeedsSignIn:
        'The account that was last used here is gone from this device, but not yet from the server. To finish deleting it, sign in with its address once more.',
      accountWasGone:
        'The finds on this device are deleted. Their account was gone already. If its address has signed in since, that is a new account: sign in to delete it too.',
    },
    deleteAccount: {
      title: 'Delete account',
      body: 'This deletes your finds, points and badges on this device, your photos and every device’s backup on the server, and the account {{email}}. It cannot be undone. Other devices that use this account are signed out, and keep their own finds.',
      word: 'DELETE',
      prompt: 'Type {{word}} to confirm',
      confirm: 'Delete everything',
      finds_one:
        '{{count, number}} find on this device will be deleted, whoever made it.',
      finds_other:
        '{{count, number}} finds on this device will be deleted, whoever made them.',
      waiting_one: 'So will {{count, number}} waiting photo.',
      waiting_other: 'So will {{count, number}} waiting photos.',
    },
    switchAccount: {
      title: 'Switch account?',
      body: 'You opened a sign-in link, but {{email}} is signed in here. If you switch, that account’s finds stay on this device for its next sign-in.',
      go: 'Switch',
      stay: 'Stay signed in',
    },
    halfDeleted: {
      title: 'Finish deleting this account?',
      body: 'Someone asked on this device to delete {{email}}. Its finds here are gone, but the account and its photos are still on the server. Deleting them cannot be undone.',
      keep: 'Keep the account',
      finish: 'Finish deleting',
    },
  },
  fr: {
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
        'Le dernier compte utilisé ici a été supprimé, avec ses photos et ses trouvailles.',
      deletionUnfinished:
        'Le dernier compte utilisé ici n’est pas encore entièrement supprimé. L’appli réessaiera au prochain démarrage ou au retour de la connexion.',
      sharedAddress:
        'Tous ceux qui se connectent ici avec la même adresse partagent une collection, et peuvent la supprimer. Une adresse comme nom+mia@example.com en commence une autre, vide ; la plupart des messageries livrent alors à nom@example.com.',
      undeliverable: 'Aucune boîte n’a cette adresse. Vérifie son orthographe.',
      mailFailed:
        'Le serveur ne peut pas envoyer d’e-mail pour le moment. Réessaie plus tard, ou préviens la personne qui le gère.',
      codeLocked:
        'Après trop de codes faux, les codes sont suspendus pendant {{time}}. Le lien de l’e-mail fonctionne toujours.',
      mailLocked:
        'Après trop de demandes, aucun e-mail ne sera envoyé pendant {{time}}. Les liens déjà envoyés fonctionnent toujours.',
      minutes_one: '{{count}} minute',
      minutes_other: '{{count}} minutes',
      hours_one: '{{count}} heure',
      hours_other: '{{count}} heures',
      deletionUnderWay: 'Suppression du compte…',
      deletionNeedsSignIn:
        'Le dernier compte utilisé ici est effacé de cet appareil, mais pas encore du serveur. Pour finir de le supprimer, reconnecte-toi avec son adresse.',
      accountWasGone:
        'Les trouvailles de cet appareil sont supprimées. Leur compte n’existait déjà plus. Si son adresse a servi depuis, c’est un nouveau compte : connecte-toi pour le supprimer aussi.',
    },
    deleteAccount: {
      title: 'Supprimer le compte',
      body: 'Cela supprime tes trouvailles, tes points et tes badges sur cet appareil, tes photos et les sauvegardes de tous les appareils sur le serveur, et le compte {{email}}. C’est définitif. Les autres appareils qui utilisent ce compte sont déconnectés et gardent leurs trouvailles.',
      word: 'SUPPRIMER',
      prompt: 'Écris {{word}} pour confirmer',
      confirm: 'Tout supprimer',
      finds_one:
        '{{count, number}} trouvaille sera supprimée de cet appareil, peu importe qui l’a faite.',
      finds_other:
        '{{count, number}} trouvailles seront supprimées de cet appareil, peu importe qui les a faites.',
      waiting_one: '{{count, number}} photo en attente aussi.',
      waiting_other: '{{count, number}} photos en attente aussi.',
    },
    switchAccount: {
      title: 'Changer de compte ?',
      body: 'Tu as ouvert un lien de connexion, mais {{email}} est connecté ici. Si tu changes, les trouvailles de ce compte restent sur cet appareil pour sa prochaine connexion.',
      go: 'Changer',
      stay: 'Rester connecté',
    },
    halfDeleted: {
      title: 'Finir de supprimer ce compte ?',
      body: 'Quelqu’un a demandé sur cet appareil la suppression de {{email}}. Ses trouvailles ici sont effacées, mais le compte et ses photos sont encore sur le serveur. Leur suppression est définitive.',
      keep: 'Garder le compte',
      finish: 'Finir la suppression',
    },
  },
  es: {
    welcome: {
      tagline: 'Fotografía un insecto. Descubre qué es y si se puede tocar.',
      chooseLanguage: 'Elige tu idioma',
      email: 'Correo electrónico',
      emailHint:
        'Los niños pueden usar el correo de su familia o de su docente.',
      emailInvalid: 'Escribe una dirección como nombre@example.com.',
      sendLink: 'Enviar enlace de acceso',
      continueWith: 'Continuar con {{provider}}',
      sentByEmail:
        'Enviamos un enlace y un código a {{email}}. Abre el enlace o escribe aquí el código.',
      sentToTerminal:
        'Este servidor no envía correo. El enlace y el código para {{email}} aparecen en la terminal del servidor.',
      code: 'Código de seis cifras',
      codeInvalid: 'El código tiene seis cifras.',
      codeRefused:
        'El código es incorrecto o ha caducado. Revísalo o pide uno nuevo.',
      signIn: 'Entrar',
      newCode: 'Pedir un código nuevo',
      linkReady: 'Tu enlace de acceso está listo.',
      signInHere: 'Entrar aquí',
      openPhoneApp: 'Abrir la app del teléfono',
      linkRefused: 'El enlace ha caducado o ya se usó. Pide uno nuevo.',
      socialRefused:
        'No se pudo iniciar sesión. Vuelve a intentarlo o usa tu correo.',
      sessionEnded:
        'Vuelve a iniciar sesión. Tus hallazgos siguen en este dispositivo.',
      accountDeleted:
        'Se eliminó la última cuenta usada aquí, con sus fotos y sus hallazgos.',
      deletionUnfinished:
        'La última cuenta usada aquí aún no se ha eliminado del todo. La app volverá a intentarlo al abrirse o al recuperar la conexión.',
      sharedAddress:
        'Quienes entran aquí con la misma dirección comparten una colección y pueden eliminarla. Una dirección como nombre+mia@example.com empieza otra, vacía; casi todos los buzones la entregan a nombre@example.com.',
      undeliverable:
        'Ningún buzón tiene esta dirección. Revisa cómo está escrita.',
      mailFailed:
        'El servidor no puede enviar correo ahora. Inténtalo más tarde o avisa a quien lo administra.',
      codeLocked:
        'Tras demasiados códigos incorrectos, los códigos quedan en pausa durante {{time}}. El enlace del correo sigue funcionando.',
      mailLocked:
        'Tras demasiadas solicitudes, no se enviarán más correos durante {{time}}. Los enlaces ya enviados siguen funcionando.',
      minutes_one: '{{count}} minuto',
      minutes_other: '{{count}} minutos',
      hours_one: '{{count}} hora',
      hours_other: '{{count}} horas',
      deletionUnderWay: 'Eliminando la cuenta…',
      deletionNeedsSignIn:
        'La última cuenta usada aquí se borró de este dispositivo, pero aún no del servidor. Para terminar de eliminarla, entra una vez más con su dirección.',
      accountWasGone:
        'Se eliminaron los hallazgos de este dispositivo. Su cuenta ya no existía. Si alguien entró después con esa dirección, es una cuenta nueva: entra para eliminarla también.',
    },
    deleteAccount: {
      title: 'Eliminar la cuenta',
      body: 'Se eliminan tus hallazgos, puntos e insignias de este dispositivo, tus fotos y las copias de seguridad de todos los dispositivos en el servidor, y la cuenta {{email}}. No se puede deshacer. Los demás dispositivos que usan esta cuenta cierran la sesión y conservan sus hallazgos.',
      word: 'ELIMINAR',
      prompt: 'Escribe {{word}} para confirmar',
      confirm: 'Eliminar todo',
      finds_one:
        'Se eliminará {{count, number}} hallazgo de este dispositivo, sea de quien sea.',
      finds_other:
        'Se eliminarán {{count, number}} hallazgos de este dispositivo, sean de quien sean.',
      waiting_one: 'También {{count, number}} foto en espera.',
      waiting_other: 'También {{count, number}} fotos en espera.',
    },
    switchAccount: {
      title: '¿Cambiar de cuenta?',
      body: 'Abriste un enlace de acceso, pero aquí está abierta la sesión de {{email}}. Si cambias, los hallazgos de esa cuenta se quedan en este dispositivo para cuando vuelva.',
      go: 'Cambiar',
      stay: 'Seguir en esta cuenta',
    },
    halfDeleted: {
      title: '¿Terminar de eliminar esta cuenta?',
      body: 'Alguien pidió en este dispositivo eliminar {{email}}. Sus hallazgos de aquí ya se borraron, pero la cuenta y sus fotos siguen en el servidor. Eliminarlas no se puede deshacer.',
      keep: 'Conservar la cuenta',
      finish: 'Terminar de eliminar',
    },
  },
  de: {
    welcome: {
      tagline:
        'Fotografiere ein Insekt. Erfahre, was es ist und ob du es anfassen kannst.',
      chooseLanguage: 'Wähle deine Sprache',
      email: 'E-Mail',
      emailHint:
        'Kinder können die Adresse ihrer Eltern oder ihrer Lehrkraft nehmen.',
      emailInvalid: 'Gib eine Adresse wie name@example.com ein.',
      sendLink: 'Anmeldelink senden',
      continueWith: 'Weiter mit {{provider}}',
      sentByEmail:
        'Wir haben einen Link und einen Code an {{email}} geschickt. Öffne den Link oder gib den Code hier ein.',
      sentToTerminal:
        'Dieser Server verschickt keine E-Mails. Link und Code für {{email}} stehen im Terminal des Servers.',
      code: 'Sechsstelliger Code',
      codeInvalid: 'Der Code hat sechs Ziffern.',
      codeRefused:
        'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
      signIn: 'Anmelden',
      newCode: 'Neuen Code anfordern',
      linkReady: 'Dein Anmeldelink ist bereit.',
      signInHere: 'Hier anmelden',
      openPhoneApp: 'Handy-App öffnen',
      linkRefused:
        'Der Link ist abgelaufen oder wurde schon benutzt. Fordere einen neuen an.',
      socialRefused:
        'Die Anmeldung hat nicht geklappt. Versuche es noch einmal oder nimm deine E-Mail.',
      sessionEnded:
        'Bitte melde dich neu an. Deine Funde sind noch auf diesem Gerät.',
      accountDeleted:
        'Das zuletzt hier benutzte Konto wurde mit seinen Fotos und Funden gelöscht.',
      deletionUnfinished:
        'Das zuletzt hier benutzte Konto ist noch nicht ganz gelöscht. Die App versucht es beim nächsten Start oder mit der nächsten Verbindung wieder.',
      sharedAddress:
        'Alle, die sich hier mit derselben Adresse anmelden, teilen eine Sammlung und können sie löschen. Eine Adresse wie name+mia@example.com beginnt eine eigene, leere; die meisten Postfächer stellen sie an name@example.com zu.',
      undeliverable: 'Diese Adresse gibt es nicht. Prüfe die Schreibweise.',
      mailFailed:
        'Der Server kann gerade keine E-Mails senden. Versuche es später oder sag der Person Bescheid, die ihn betreibt.',
      codeLocked:
        'Nach zu vielen falschen Codes sind Codes für {{time}} gesperrt. Der Link in der E-Mail funktioniert weiter.',
      mailLocked:
        'Nach zu vielen Anfragen gibt es für {{time}} keine E-Mails mehr. Schon gesendete Links funktionieren weiter.',
      minutes_one: '{{count}} Minute',
      minutes_other: '{{count}} Minuten',
      hours_one: '{{count}} Stunde',
      hours_other: '{{count}} Stunden',
      deletionUnderWay: 'Das Konto wird gelöscht…',
      deletionNeedsSignIn:
        'Das zuletzt hier benutzte Konto ist von diesem Gerät gelöscht, aber noch nicht vom Server. Melde dich noch einmal mit seiner Adresse an, um das Löschen abzuschließen.',
      accountWasGone:
        'Die Funde auf diesem Gerät sind gelöscht. Ihr Konto gab es schon nicht mehr. Wurde die Adresse seitdem benutzt, ist das ein neues Konto: Melde dich an, um es auch zu löschen.',
    },
    deleteAccount: {
      title: 'Konto löschen',
      body: 'Das löscht deine Funde, Punkte und Abzeichen auf diesem Gerät, deine Fotos und die Sicherungen aller Geräte auf dem Server sowie das Konto {{email}}. Es lässt sich nicht rückgängig machen. Andere Geräte mit diesem Konto werden abgemeldet und behalten ihre Funde.',
      word: 'LÖSCHEN',
      prompt: 'Gib zum Bestätigen {{word}} ein',
      confirm: 'Alles löschen',
      finds_one:
        '{{count, number}} Fund auf diesem Gerät wird gelöscht, egal von wem er ist.',
      finds_other:
        '{{count, number}} Funde auf diesem Gerät werden gelöscht, egal von wem sie sind.',
      waiting_one: 'Dazu {{count, number}} wartendes Foto.',
      waiting_other: 'Dazu {{count, number}} wartende Fotos.',
    },
    switchAccount: {
      title: 'Konto wechseln?',
      body: 'Du hast einen Anmeldelink geöffnet, aber hier ist {{email}} angemeldet. Wenn du wechselst, bleiben die Funde dieses Kontos für seine nächste Anmeldung auf dem Gerät.',
      go: 'Wechseln',
      stay: 'Angemeldet bleiben',
    },
    halfDeleted: {
      title: 'Dieses Konto endgültig löschen?',
      body: 'Jemand wollte auf diesem Gerät {{email}} löschen. Die Funde hier sind weg, aber das Konto und seine Fotos sind noch auf dem Server. Das Löschen lässt sich nicht rückgängig machen.',
      keep: 'Konto behalten',
      finish: 'Endgültig löschen',
    },
  },
});
