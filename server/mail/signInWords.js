import { SIGN_IN_CODE_MINUTES } from '../../rules/accounts/fields.js';

export const SIGN_IN_WORDS = {
  en: {
    subject: code => `${code} is your Voltmark sign-in code`,
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Voltmark app.',
    lifetime: `It works once, for ${SIGN_IN_CODE_MINUTES} minutes, on the phone that asked for it.`,
    caution: 'Keep it to yourself. Nobody from Voltmark will ask for it.',
    unasked:
      'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in with your address alone.',
  },
  es: {
    subject: code => `${code} es tu código de acceso a Voltmark`,
    heading: 'Tu código de acceso',
    instruction: 'Escribe este código en la app Voltmark.',
    lifetime: `Sirve una sola vez, durante ${SIGN_IN_CODE_MINUTES} minutos, en el teléfono que lo pidió.`,
    caution: 'No lo compartas. Nadie de Voltmark te lo pedirá.',
    unasked:
      '¿No pediste un código? Puedes ignorar este correo. Nadie puede iniciar sesión solo con tu dirección.',
  },
  fr: {
    subject: code => `${code} est votre code d’accès Voltmark`,
    heading: 'Votre code d’accès',
    instruction: 'Saisissez ce code dans l’application Voltmark.',
    lifetime: `Il est valable une seule fois, pendant ${SIGN_IN_CODE_MINUTES} minutes, sur le téléphone qui l’a demandé.`,
    caution:
      'Gardez-le pour vous. Personne chez Voltmark ne vous le demandera.',
    unasked:
      'Vous n’avez pas demandé de code\u00a0? Ignorez ce message. Personne ne peut se connecter avec votre seule adresse.',
  },
};
