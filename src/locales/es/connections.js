import { LIMITS } from '../../../rules/limits.js';

export default {
  code: {
    label: 'Tu código de conexión',
    what: 'código de conexión',
    hint: 'Dáselo a la organización que quiera conectar.',
    share: 'Compartir código de conexión',
    message:
      'Para compartir pruebas de baterías con {{name}} en Voltmark, abre Conexiones y escribe el código {{code}}.',
  },
  needsYou: 'Pendientes',
  sections: {
    incoming: 'Solicitudes',
    declined: 'Rechazadas',
    accepted: 'Conectadas',
    outgoing: 'Enviadas',
  },
  waiting: {
    incoming: {
      all: 'Quiere conectar y ofrece todas sus pruebas',
      groups: 'Quiere conectar y ofrece las pruebas de algunos equipos',
      none: 'Quiere conectar para recibir tus pruebas',
    },
    outgoing: 'Esperando su respuesta',
    admin: 'Esperando la respuesta de tu administrador',
  },
  since: 'Conexión desde el {{date}}',
  declined: 'Rechazó tu solicitud el {{date}}. No se compartió nada.',
  empty: {
    title: 'Aún no hay conexiones',
    hint: 'Conecta con un cliente o un proveedor para compartir las pruebas nuevas.',
    technicianHint:
      'Un administrador puede conectar con otra organización para compartir las pruebas nuevas.',
  },
  request: {
    open: 'Nueva conexión',
    label: 'Su código de conexión',
    hint: '10 caracteres, arriba en su pestaña Conexiones.',
    send: 'Enviar solicitud',
    done: 'Solicitud enviada a {{name}}',
  },
  accept: {
    action: 'Aceptar',
    confirm: 'Conectar',
    done: 'Conexión activa con {{name}}',
  },
  change: {
    action: 'Cambiar',
    confirm: 'Guardar',
    done: 'Se cambió lo que ve {{name}}',
  },
  decline: {
    action: 'Rechazar',
    title: '¿Rechazar esta solicitud?',
    body: 'No se compartirá nada con {{name}}. Podrá volver a pedirlo.',
    confirm: 'Rechazar',
    done: 'Solicitud rechazada',
  },
  withdraw: {
    action: 'Retirar solicitud',
    title: '¿Retirar tu solicitud?',
    body: '{{name}} dejará de verla. No se ha compartido nada.',
    confirm: 'Retirar',
    done: 'Solicitud retirada',
  },
  revoke: {
    action: 'Revocar conexión',
    hint: 'Deja de compartir en ambos sentidos, para siempre',
    title: '¿Revocar esta conexión?',
    body: '{{name}} dejará de ver tus pruebas y tú las suyas, incluidas las ya compartidas. Conectar de nuevo no las recupera.',
    leaving_one: 'Su prueba desaparecerá de tus teléfonos',
    leaving_other:
      'Sus {{count, number}} pruebas desaparecerán de tus teléfonos',
    ofOurs_one:
      '{{count, number}} está en el historial de tus equipos. Lo que detectó saldrá de tus listas de trabajo y tus informes.',
    ofOurs_other:
      '{{count, number}} están en el historial de tus equipos. Lo que detectaron saldrá de tus listas de trabajo y tus informes.',
    noneOfOurs: 'El historial de tus equipos no cambia.',
    confirm: 'Revocar',
    done: 'Conexión revocada',
  },
  tests: {
    heading: 'Sus pruebas · solo lectura',
    empty: {
      title: 'Aún no hay nada compartido',
      hint: 'Las pruebas que {{name}} comparta contigo aparecerán aquí y en Inicio.',
    },
    unshared: {
      title: 'No hay pruebas suyas',
      hint: '{{name}} no comparte ninguna prueba contigo.',
    },
  },
  ended: {
    title: 'Esta conexión ha terminado',
    hint: 'Las pruebas ya no se comparten.',
    action: 'Volver a Conexiones',
  },
  errors: {
    connection_code_length: 'Un código de conexión tiene 10 letras y dígitos.',
    connection_code_is_invite_code:
      'Tiene 8 caracteres, como un código de invitación. Un código de conexión tiene 10.',
    connection_code_not_found:
      'Ninguna organización tiene ese código. Pide que te lo confirmen.',
    own_connection_code:
      'Ese es tu propio código. Escribe el de la otra organización.',
    already_connected: 'Ya tienes una conexión con esa organización.',
    request_already_sent: 'Ya le enviaste una solicitud.',
    request_already_received:
      'Ya te envió una solicitud. Acéptala en Solicitudes.',
    too_many_connections: `Una organización puede tener ${LIMITS.connections} conexiones, y una de las dos ya las tiene.`,
    connection_changed: 'Esa solicitud ya se respondió o se retiró.',
    connection_not_found: 'Esa organización ya no existe.',
  },
};
