import { LIMITS } from '../../../rules/limits.js';

const DAYS = LIMITS.restoreDays;

export default {
  title: 'Supprimés récemment',
  settingsHint: `Restaurez un test ou un équipement pendant ${DAYS} jours`,
  intro: `Ces éléments sont effacés pour de bon après ${DAYS} jours. Un équipement revient avec son historique.`,
  empty: {
    title: 'Rien à restaurer',
    hint: `Ce qui est supprimé ou fusionné reste ici pendant ${DAYS} jours.`,
  },
  kinds: { assets: 'Équipements', tests: 'Tests', groups: 'Groupes' },
  daysLeft_one: 'Encore {{count}} jour',
  daysLeft_other: 'Encore {{count}} jours',
  mergedInto: 'Fusionné avec {{name}}',
  restore: 'Restaurer',
  undoMerge: 'Séparer',
  restored: {
    assets: 'Équipement {{name}} restauré',
    tests: 'Test restauré',
    groups: 'Groupe {{name}} restauré',
  },
  stranded: {
    title: 'Équipement {{name}} supprimé',
    body: 'Votre saisie est enregistrée. Restaurez l’équipement pour l’y retrouver.',
  },
  merge: {
    pick: 'Fusionner {{name}} avec…',
    same: {
      vin: 'Même VIN',
      plate: 'Même plaque',
      serial: 'Même numéro de série',
      name: 'Même nom',
    },
    title: 'Fusionner {{newer}} avec {{older}} ?',
    action: 'Fusionner',
    vins: {
      title: 'Leurs VIN diffèrent',
      body: 'Vérifiez qu’il s’agit du même véhicule.',
    },
    tests: {
      title_one: 'Un seul historique, avec {{count}} test',
      title_other: 'Un seul historique, avec {{count}} tests',
      body: 'Tous les tests suivent, quel qu’en soit l’auteur.',
    },
    details: {
      title: 'La fiche {{older}}, plus ancienne, est conservée',
      body: 'Elle garde ses informations, et l’autre complète celles qui manquent.',
    },
    undo: {
      title: 'Vous pourrez annuler',
      body: `Pendant ${DAYS} jours, depuis Supprimés récemment, dans Réglages.`,
    },
  },
};
