import type {Language} from '../../contract';

export const CODE_MINUTES = 15;

export interface Invitation {
  email: string;
  language: Language;
  code: string;
  link: string;
}

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

type Wording = Record<'subject' | 'type' | 'open' | 'button' | 'note', string>;

const WORDING: Record<Language, Wording> = {
  en: {
    subject: 'is your Insect Encyclopedia code',
    type: 'Type this code in the app to sign in:',
    open: 'Or open this link on the device that you want to use:',
    button: 'Sign in',
    note: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this mail.`,
  },
  fr: {
    subject: 'est votre code Insect Encyclopedia',
    type: 'Saisissez ce code dans l’application pour vous connecter :',
    open: 'Ou ouvrez ce lien sur l’appareil que vous voulez utiliser :',
    button: 'Se connecter',
    note: `Il est valable une seule fois, pendant ${CODE_MINUTES} minutes. Si vous n’avez rien demandé, ignorez ce message.`,
  },
  es: {
    subject: 'es tu código de Insect Encyclopedia',
    type: 'Escribe este código en la aplicación para iniciar sesión:',
    open: 'O abre este enlace en el dispositivo que quieras usar:',
    button: 'Iniciar sesión',
    note: `Sirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo has pedido, puedes ignorar este correo.`,
  },
  de: {
    subject: 'ist dein Code für Insect Encyclopedia',
    type: 'Gib diesen Code in der App ein, um dich anzumelden:',
    open: 'Oder öffne diesen Link auf dem Gerät, das du benutzen möchtest:',
    button: 'Anmelden',
    note: `Er gilt einmal und ${CODE_MINUTES} Minuten lang. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
};

const BUTTON_STYLE =
  'display:inline-block;padding:14px 32px;border-radius:25px;' +
  'background:#ff7f50;color:#222;font-weight:600;text-decoration:none';

/** Holds nothing that the person asking has written, so nothing needs escaping. */
export function signInMail({language, code, link}: Invitation): MailContent {
  const {subject, type, open, button, note} = WORDING[language];
  return {
    // With the code first, a teacher reads thirty of them off the inbox.
    subject: `${code} ${subject}`,
    text: [type, code, open, link, note].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<body style="font:16px/1.5 sans-serif">
<p>${type}</p>
<p style="font-size:32px;font-weight:700;letter-spacing:4px">${code}</p>
<p>${open}</p>
<p><a href="${link}" style="${BUTTON_STYLE}">${button}</a></p>
<p>${note}</p>
</body>
</html>`,
  };
}
