import { MAX_TEST_INTERVAL_DAYS } from '../../../rules/accounts/fields.js';
import { LIMITS } from '../../../rules/limits.js';

export default {
  roles: { admin: 'Administrador', technician: 'Técnico' },
  settings: {
    organization: 'Organización',
    testing: 'Pruebas',
    account: 'Cuenta',
    teamHint: 'Miembros, roles e invitaciones',
    reportHeader: 'Encabezado del informe',
    reportHeaderHint: 'Logotipo, nombres, contacto y papel',
    samplesHint: 'Prueba Voltmark sin un probador',
    passkeysHint: 'Inicia sesión sin código por correo',
    deletionHint: 'Borra tus datos personales',
    version: 'Voltmark {{version}}',
  },
  backup: {
    title: 'Última copia de seguridad',
    never: 'Aún no hay',
    now: 'Hacer copia ahora',
    busy: 'Haciendo copia',
    waiting_one: '{{count}} cambio sin copia de seguridad',
    waiting_other: '{{count}} cambios sin copia de seguridad',
  },
  interval: {
    setByAdmin: 'lo fija un administrador',
    lead: 'Toca probar un equipo cuando su última prueba supera este plazo. Se aplica a todo tu personal, salvo que el equipo o su grupo tenga su propio intervalo.',
  },
  location: {
    title: 'Registrar ubicación',
    hint: 'Guarda dónde se hizo cada prueba. Solo la ve tu personal.',
    refused: {
      title: 'Voltmark no puede usar tu ubicación',
      body: 'Las pruebas se guardan sin coordenadas hasta que lo permitas.',
      action: 'Abrir ajustes',
    },
  },
  theme: { title: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Necesitarás conexión para volver a iniciar sesión.',
    waitingStays_one:
      'Se queda en este teléfono y se sube cuando vuelvas a iniciar sesión aquí.',
    waitingStays_other:
      'Se quedan en este teléfono y se suben cuando vuelvas a iniciar sesión aquí.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    body: 'No se puede deshacer.',
    done: 'Se eliminó tu cuenta',
    account: {
      title: 'Se borran tus datos personales',
      body: 'Tu correo, tu nombre, tus llaves de acceso y las ubicaciones de tus pruebas. Se cierra la sesión en todos los teléfonos.',
    },
    organization: {
      title: 'También se borra {{name}}',
      body: 'Eres su último miembro. Se borran {{records}}, y terminan sus conexiones. Para guardar una copia, exporta antes desde Equipos.',
    },
    waitingGoes_one: 'Se perderá.',
    waitingGoes_other: 'Se perderán.',
    kept: {
      title: 'Tus pruebas se quedan',
      body: '{{name}} las conserva con sus notas, sin tu nombre.',
    },
  },
  passkeys: {
    title: 'Llaves de acceso',
    lead: 'Con una llave de acceso inicias sesión con tu huella, tu cara o el bloqueo de pantalla. Los códigos por correo siguen funcionando.',
    empty: 'Aún no hay llaves de acceso',
    unavailable: 'No se pueden cargar tus llaves de acceso',
    unsupported: 'Este teléfono no puede crear llaves de acceso.',
    unnamed: 'Llave de acceso',
    addedOn: 'Añadida el {{date}}',
    usedOn: 'Último uso: {{date}}',
    unused: 'Aún sin usar',
    add: 'Añadir llave de acceso',
    added: 'Llave de acceso añadida',
    offer: {
      title: 'Entra más rápido con una llave de acceso',
      action: 'Crear',
    },
    remove: {
      action: 'Quitar {{name}}',
      title: '¿Quitar esta llave de acceso?',
      body: 'Ya no servirá para iniciar sesión. Después puedes borrarla de tu gestor de contraseñas.',
      confirm: 'Quitar',
      done: 'Llave de acceso quitada',
    },
  },
  errors: {
    email_missing: 'Escribe una dirección de correo.',
    email_invalid: 'Escribe una sola dirección, como nombre@example.com.',
    email_undeliverable:
      'No se puede enviar correo a esa dirección. Revisa cómo está escrita.',
    sign_in_code_length: 'Escribe los 6 dígitos.',
    sign_in_code_wrong:
      'Ese código no es correcto. Mira el correo más reciente.',
    sign_in_code_spent:
      'Era el último intento con este código. Pide uno nuevo.',
    sign_in_code_expired: 'Ese código ya no sirve. Pide uno nuevo.',
    too_many_codes:
      'Se enviaron demasiados códigos. Inténtalo en {{minutes}} min o usa una llave de acceso.',
    too_many_guesses:
      'Demasiados códigos incorrectos. Inténtalo en {{minutes}} min.',
    too_many_requests: 'Demasiadas solicitudes. Inténtalo más tarde.',
    signed_out: 'Se cerró tu sesión. Vuelve a iniciarla.',
    passkey_expired: 'Pasó demasiado tiempo. Vuelve a usar la llave de acceso.',
    passkey_refused:
      'No se pudo verificar la llave de acceso. Inténtalo de nuevo.',
    passkey_unknown:
      'Esa llave de acceso se quitó de su cuenta. Inicia sesión con un código por correo.',
    passkey_not_found: 'Esa llave de acceso ya se había quitado.',
    too_many_passkeys: 'Quita una llave de acceso antes de añadir otra.',
    organization_name_too_short: 'Escribe un nombre de al menos 2 caracteres.',
    organization_name_too_long: `Acorta el nombre a ${LIMITS.organizationName} caracteres.`,
    contact_line_too_long: `Acorta la línea de contacto a ${LIMITS.contactLine} caracteres.`,
    display_name_too_long: `Acorta el nombre a ${LIMITS.displayName} caracteres.`,
    test_interval_invalid: `Escribe un número entero de días, hasta ${MAX_TEST_INTERVAL_DAYS}.`,
    last_member:
      'Ahora eres el último miembro, así que también se borraría la organización. No se eliminó nada.',
  },
};
