import { LIMITS } from '../../../rules/limits.js';

const DAYS = LIMITS.restoreDays;

export default {
  title: 'Papelera',
  settingsHint: `Restaura una prueba o un equipo durante ${DAYS} días`,
  intro: `Se borran para siempre a los ${DAYS} días. Un equipo vuelve con su historial.`,
  empty: {
    title: 'Nada que restaurar',
    hint: `Lo que se elimina o se fusiona queda aquí durante ${DAYS} días.`,
  },
  kinds: { assets: 'Equipos', tests: 'Pruebas', groups: 'Grupos' },
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  mergedInto: 'Fusionado con {{name}}',
  restore: 'Restaurar',
  undoMerge: 'Separar',
  restored: {
    assets: 'Se restauró {{name}}',
    tests: 'Prueba restaurada',
    groups: 'Se restauró {{name}}',
  },
  stranded: {
    title: 'Se ha eliminado {{name}}',
    body: 'Lo que registraste está guardado. Restaura el equipo para verlo ahí.',
  },
  merge: {
    pick: 'Fusionar {{name}} con…',
    same: {
      vin: 'Mismo VIN',
      plate: 'Misma matrícula',
      serial: 'Mismo número de serie',
      name: 'Mismo nombre',
    },
    title: '¿Fusionar {{newer}} con {{older}}?',
    action: 'Fusionar',
    vins: {
      title: 'Sus VIN son distintos',
      body: 'Comprueba que sean el mismo vehículo.',
    },
    tests: {
      title_one: 'Un solo historial, con {{count}} prueba',
      title_other: 'Un solo historial, con {{count}} pruebas',
      body: 'Se conservan todas las pruebas, las haya hecho quien sea.',
    },
    details: {
      title: '{{older}} se añadió antes, así que se queda',
      body: 'Conserva sus datos, y el otro completa los que estén vacíos.',
    },
    undo: {
      title: 'Puedes deshacerlo',
      body: `Durante ${DAYS} días, desde la Papelera, en Ajustes.`,
    },
  },
};
