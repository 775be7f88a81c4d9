import { LIMITS } from '../../../rules/limits.js';

export default {
  sharedWith: 'Se comparte con {{names}}',
  notSharedWith: 'Deja de compartirse con {{names}}',
  willSee_one:
    'Verán las pruebas de este equipo hechas desde la conexión, con su nombre, VIN, marca y modelo.',
  willSee_other:
    'Verán las pruebas de estos equipos hechas desde la conexión, con su nombre, VIN, marca y modelo.',
  willSeeTheirs:
    'Cada organización verá los equipos de los grupos que compartes con ella, y sus pruebas desde la conexión.',
  willLose_one: 'Este equipo y sus pruebas desaparecerán de sus teléfonos.',
  willLose_other: 'Estos equipos y sus pruebas desaparecerán de sus teléfonos.',
  adminMoves:
    'Solo un administrador puede mover equipos a un grupo compartido.',
  adminMovesBack_one: 'Solo un administrador puede devolverlo al grupo.',
  adminMovesBack_other: 'Solo un administrador puede devolverlos al grupo.',
  adminRenames: 'Solo un administrador puede renombrarlo o eliminarlo.',
  adminMerges:
    'Solo un administrador puede fusionar estos dos, porque uno está en un grupo compartido.',
  adminRestores: 'Solo un administrador puede restaurarlo',
  groupIsSeen: 'Ven las pruebas de sus equipos hechas desde la conexión.',
  groupWillLeave:
    'Sus equipos y las pruebas de estos desaparecerán de los teléfonos de {{names}}.',
  move: {
    title_one: '¿Mover este equipo?',
    title_other: '¿Mover {{count, number}} equipos?',
    confirm: 'Mover',
  },
  facts: {
    sharedWith: 'Compartido con',
    testedBy: 'También lo prueba',
    knownAs: '{{name}}, como {{asset}}',
  },
  choice: {
    title: '¿Qué puede ver {{name}}?',
    titleUnnamed: '¿Qué pueden ver?',
    fromNow: 'Solo pruebas nuevas, en solo lectura. Puedes cambiarlo después.',
    since:
      'Pruebas desde el {{date}}, en solo lectura. Lo que quites desaparece de sus teléfonos.',
    groups: {
      title: 'Grupos elegidos',
      detail: 'Por ejemplo, sus propios vehículos',
    },
    all: {
      title: 'Todas nuestras pruebas',
      detail: 'También las de tus otros clientes',
    },
    allOfFew: 'Las de cada equipo y las que no tienen ninguno',
    none: { title: 'Nada', detail: 'Solo recibes las suyas' },
    newChip: 'Nuevo',
    moreChip: 'Los {{total, number}}',
    count_one: 'Verán {{seen, number}} de {{count, number}} equipo',
    count_other: 'Verán {{seen, number}} de tus {{count, number}} equipos',
    countAll_one: 'Verán tu equipo',
    countAll_other: 'Verán tus {{count, number}} equipos',
    countNoAssets: 'Verán cada equipo que pruebes',
    countDetail: 'Pruebas, con nombre, VIN, marca y modelo',
    never: 'Nunca se comparte',
    neverDetail:
      'Notas, ubicaciones, matrículas y datos de clientes y miembros',
    listTitle: 'Equipos que verán',
    listHint:
      'Cada uno aparece cuando tiene una prueba hecha desde la conexión.',
    done: 'Listo',
  },
  newGroup: {
    tickAll: 'Marcar los {{total, number}}',
    untickAll: 'Desmarcar todos',
    inGroup: 'En {{name}}',
    makeEmpty: 'Crear un grupo vacío',
    make_one: 'Crear grupo de {{count, number}} equipo',
    make_other: 'Crear grupo de {{count, number}} equipos',
  },
  ours: {
    all: 'Compartes todas tus pruebas',
    groups: 'Compartes {{names}}',
    manyGroups_one: 'Compartes {{count, number}} grupo',
    manyGroups_other: 'Compartes {{count, number}} grupos',
    none: 'No compartes nada',
    change: 'Toca para cambiar',
    unchosen: 'Lo que compartes está en pausa',
    unchosenDetail:
      'El servidor se restauró desde una copia de seguridad. No verán nada hasta que un administrador vuelva a elegir.',
    count_one: '{{seen, number}} de {{count, number}} equipo',
    count_other: '{{seen, number}} de {{count, number}} equipos',
  },
  theirs: {
    all: 'Comparten todas sus pruebas',
    groups: 'Comparten algunos equipos',
    none: 'No comparten nada',
    unchosen: 'Lo que comparten está en pausa',
    joined_one: '{{count, number}} es tuyo',
    joined_other: '{{count, number}} son tuyos',
  },
  link: {
    title: 'Sus equipos',
    hint: 'Sus pruebas de tus equipos cuentan en tu historial, tus listas de trabajo y tus informes. Los equipos con el mismo VIN se unen solos. Un administrador vincula los que no lo tienen.',
    joined: 'Cuentan como tuyos',
    others: 'Sin vincular',
    byVin: 'Es {{name}}, por su VIN',
    byLink: 'Vinculado a {{name}}',
    action: 'Vincular',
    tap: 'Toca para vincular',
    pick: '¿Cuál de los tuyos es {{name}}?',
    none: 'Ninguno de los nuestros',
    noneHint: 'Sus pruebas dejan de contar para {{name}}',
    done: 'Sus pruebas ya cuentan para {{name}}',
    undone: 'Vínculo eliminado',
  },
  errors: {
    shared_group_admin_only:
      'Ese grupo se comparte con una conexión. Solo un administrador puede renombrarlo, eliminarlo o restaurarlo, o mover o fusionar equipos en él.',
    merged_before_sharing:
      'Este equipo se fusionó con otro antes de que tu cambio llegara al servidor, así que no se compartió. Revísalo y vuelve a moverlo.',
    share_group_unknown:
      'Tus grupos acaban de cambiar. Revisa lo que verán y vuelve a confirmar.',
    share_too_many_groups: `Elige como máximo ${LIMITS.sharedGroups} grupos.`,
  },
};
