import { createInstance } from 'i18next';
import standingEn from '../../rules/words/en.js';
import standingEs from '../../rules/words/es.js';
import standingFr from '../../rules/words/fr.js';
import { languageOf } from './frame.js';

const en = {
  title: { weekly: 'Weekly summary', monthly: 'Monthly summary' },
  afterName: ': {{figures}}',
  figures: {
    failed_one: '{{figure}} battery failed',
    failed_other: '{{figure}} batteries failed',
    replace: '{{figure}} to replace',
    retest: '{{figure}} to retest',
    check: '{{figure}} to check',
    due: '{{figure}} due',
    soon: '{{figure}} due soon',
  },
  tiles: 'Assets on each work list on {{date}}',
  sections: {
    failed: 'Batteries that failed',
    replace: 'To replace',
    retest: 'To retest',
    check: 'To check',
    due: 'Due for a test',
    soon: 'Due before the next summary',
  },
  battery: 'Battery {{positions}}',
  batteries: 'Batteries {{positions}}',
  several: '{{some}} of {{all}} batteries',
  noAsset: 'No asset',
  replaced: 'Replaced since',
  more: 'And {{figure}} more in the app.',
  why: 'You get this e-mail because you turned it on in Voltmark’s Settings.',
  unsubscribe: 'Unsubscribe',
  pages: {
    ask: {
      title: 'Stop these summaries?',
      body: 'Your account and your tests stay as they are.',
    },
    done: {
      title: 'You are unsubscribed',
      body: 'No more summaries will be sent. You can turn them on again in the app’s Settings.',
    },
    unknown: {
      title: 'This link doesn’t work',
      body: 'Use the link in your latest summary, or turn the summary off in the app’s Settings.',
    },
  },
};

const es = {
  title: { weekly: 'Resumen semanal', monthly: 'Resumen mensual' },
  afterName: ': {{figures}}',
  figures: {
    failed_one: '{{figure}} batería falló',
    failed_other: '{{figure}} baterías fallaron',
    replace: '{{figure}} por sustituir',
    retest: '{{figure}} por repetir',
    check: '{{figure}} por revisar',
    due: '{{figure}} por probar',
    soon: '{{figure}} por probar pronto',
  },
  tiles: 'Equipos en cada lista de trabajo el {{date}}',
  sections: {
    failed: 'Baterías que fallaron',
    replace: 'Por sustituir',
    retest: 'Por repetir',
    check: 'Por revisar',
    due: 'Por probar',
    soon: 'Por probar antes del próximo resumen',
  },
  battery: 'Batería {{positions}}',
  batteries: 'Baterías {{positions}}',
  several: '{{some}} de {{all}} baterías',
  noAsset: 'Sin equipo',
  replaced: 'Ya sustituida',
  more: 'Y {{figure}} más en la app.',
  why: 'Recibes este correo porque lo activaste en los Ajustes de Voltmark.',
  unsubscribe: 'Darse de baja',
  pages: {
    ask: {
      title: '¿Dejar de recibir el resumen?',
      body: 'Tu cuenta y tus pruebas no cambian.',
    },
    done: {
      title: 'Te has dado de baja',
      body: 'No se enviarán más resúmenes. Puedes volver a activarlos en los Ajustes de la app.',
    },
    unknown: {
      title: 'Este enlace no funciona',
      body: 'Usa el enlace de tu último resumen o desactívalo en los Ajustes de la app.',
    },
  },
};

const fr = {
  title: { weekly: 'Résumé de la semaine', monthly: 'Résumé du mois' },
  afterName: '\u00a0: {{figures}}',
  figures: {
    failed_one: '{{figure}} batterie en échec',
    failed_other: '{{figure}} batteries en échec',
    replace: '{{figure}} à remplacer',
    retest: '{{figure}} à retester',
    check: '{{figure}} à vérifier',
    due: '{{figure}} à tester',
    soon: '{{figure}} à tester bientôt',
  },
  tiles: 'Équipements sur chaque liste de travail au {{date}}',
  sections: {
    failed: 'Batteries en échec',
    replace: 'À remplacer',
    retest: 'À retester',
    check: 'À vérifier',
    due: 'À tester',
    soon: 'À tester avant le prochain résumé',
  },
  battery: 'Batterie {{positions}}',
  batteries: 'Batteries {{positions}}',
  several: '{{some}} batteries sur {{all}}',
  noAsset: 'Sans équipement',
  replaced: 'Remplacée depuis',
  more: 'Et {{figure}} de plus dans l’application.',
  why: 'Vous recevez ce message parce que vous l’avez activé dans les Réglages de Voltmark.',
  unsubscribe: 'Se désabonner',
  pages: {
    ask: {
      title: 'Ne plus recevoir le résumé\u00a0?',
      body: 'Votre compte et vos tests ne changent pas.',
    },
    done: {
      title: 'Désabonnement effectué',
      body: 'Plus aucun résumé ne sera envoyé. Vous pouvez le réactiver dans les Réglages de l’application.',
    },
    unknown: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Utilisez le lien de votre dernier résumé, ou désactivez celui-ci dans les Réglages de l’application.',
    },
  },
};

const DIGEST_WORDS = {
  en: { digest: en, standing: standingEn },
  es: { digest: es, standing: standingEs },
  fr: { digest: fr, standing: standingFr },
};

const translator = createInstance();
translator.init({
  resources: DIGEST_WORDS,
  fallbackLng: 'en',
  initAsync: false,
  // The mail's templates escape text themselves.
  interpolation: { escapeValue: false },
});

export function digestWordsFor(locale) {
  const language = languageOf(locale, DIGEST_WORDS);
  return { language, t: translator.getFixedT(language, 'digest') };
}
