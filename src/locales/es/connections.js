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
  groups: {
    incoming: 'Solicitudes',
    accepted: 'Conectadas',
    outgoing: 'Enviadas',
  },
  waiting: {
    incoming: 'Quiere compartir pruebas contigo',
    outgoing: 'Esperando su respuesta',
    admin: 'Esperando la respuesta de tu administrador',
  },
  since: 'Comparte pruebas desde el {{date}}',
  empty: {
    title: 'Aún no hay conexiones',
    hint: 'Conecta con un cliente o un proveedor para compartir las pruebas nuevas.',
    technicianHint:
      'Un administrador puede conectar con otra organización para compartir las pruebas nuevas.',
  },
  shared: {
    title: 'En ambos sentidos, solo lectura',
    body: 'Cada prueba guardada tras conectar, con el nombre, tipo, VIN, marca, modelo, año y código de batería de su equipo.',
  },
  private: {
    title: 'Nunca se comparte',
    body: 'Pruebas anteriores, notas, ubicaciones, nombres de miembros y direcciones de correo.',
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
    title: '¿Aceptar esta solicitud?',
    body: 'La conexión con {{name}} durará hasta que una de las partes la revoque.',
    confirm: 'Conectar',
    done: 'Conexión activa con {{name}}',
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
    title: '¿Revocar esta conexión?',
    body: '{{name}} dejará de ver tus pruebas y tú las suyas, incluidas las ya compartidas. Conectar de nuevo no las recupera.',
    confirm: 'Revocar',
    done: 'Conexión revocada',
  },
  tests: {
    title: 'Pruebas compartidas',
    heading: 'Sus pruebas · solo lectura',
    empty: {
      title: 'Aún no hay nada compartido',
      hint: 'Las pruebas que {{name}} guarde desde ahora aparecerán aquí y en Inicio.',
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
