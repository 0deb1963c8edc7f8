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
      accountDeleted: 'Your account, photos and finds have been deleted.',
      deletionUnfinished:
        'Deleting the account is not finished. The app will try again when it next starts or reconnects.',
    },
    deleteAccount: {
      title: 'Delete account',
      body: 'This deletes your finds, points and badges on this device, your photos on the server, and the account {{email}}. It cannot be undone. Other devices that use this account are signed out, and keep their own finds.',
      word: 'DELETE',
      prompt: 'Type {{word}} to confirm',
      confirm: 'Delete everything',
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
        'Ton compte, tes photos et tes trouvailles ont été supprimés.',
      deletionUnfinished:
        'La suppression du compte n’est pas terminée. L’appli réessaiera au prochain démarrage ou au retour de la connexion.',
    },
    deleteAccount: {
      title: 'Supprimer le compte',
      body: 'Cela supprime tes trouvailles, tes points et tes badges sur cet appareil, tes photos sur le serveur et le compte {{email}}. C’est définitif. Les autres appareils qui utilisent ce compte sont déconnectés et gardent leurs trouvailles.',
      word: 'SUPPRIMER',
      prompt: 'Écris {{word}} pour confirmer',
      confirm: 'Tout supprimer',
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
      accountDeleted: 'Se eliminaron tu cuenta, tus fotos y tus hallazgos.',
      deletionUnfinished:
        'La eliminación de la cuenta no ha terminado. La app volverá a intentarlo al abrirse o al recuperar la conexión.',
    },
    deleteAccount: {
      title: 'Eliminar la cuenta',
      body: 'Se eliminan tus hallazgos, puntos e insignias de este dispositivo, tus fotos del servidor y la cuenta {{email}}. No se puede deshacer. Los demás dispositivos que usan esta cuenta cierran la sesión y conservan sus hallazgos.',
      word: 'ELIMINAR',
      prompt: 'Escribe {{word}} para confirmar',
      confirm: 'Eliminar todo',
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
        'Dein Konto, deine Fotos und deine Funde wurden gelöscht.',
      deletionUnfinished:
        'Das Konto ist noch nicht ganz gelöscht. Die App versucht es beim nächsten Start oder mit der nächsten Verbindung wieder.',
    },
    deleteAccount: {
      title: 'Konto löschen',
      body: 'Das löscht deine Funde, Punkte und Abzeichen auf diesem Gerät, deine Fotos auf dem Server und das Konto {{email}}. Es lässt sich nicht rückgängig machen. Andere Geräte mit diesem Konto werden abgemeldet und behalten ihre Funde.',
      word: 'LÖSCHEN',
      prompt: 'Gib zum Bestätigen {{word}} ein',
      confirm: 'Alles löschen',
    },
  },
});
