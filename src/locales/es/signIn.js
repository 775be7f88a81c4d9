export default {
  tagline: 'Escanea el probador. Conoce la batería.',
  address: {
    title: 'Iniciar sesión',
    lead: 'Te enviaremos un código de 6 dígitos. Sin contraseña.',
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    send: 'Enviar código',
    passkey: 'Usar una llave de acceso',
  },
  code: {
    title: 'Revisa tu correo',
    lead: 'Enviamos un código a {{email}}. Vale durante 10 minutos.',
    label: 'Código de 6 dígitos',
    verify: 'Iniciar sesión',
    resend: 'Reenviar código',
    resent: 'Hay un código nuevo en camino',
    changeAddress: 'Cambiar correo',
  },
  signedOut: {
    signed_out: {
      title: 'Tu sesión se cerró',
      body: 'Vuelve a iniciar sesión. No se borró nada de este teléfono.',
    },
    member_removed: {
      title: 'Te quitaron de tu organización',
      body: 'Conserva tus pruebas ya sincronizadas. Inicia sesión para crear una organización o unirte a una.',
    },
    member_left: {
      title: 'Saliste de tu organización desde otro teléfono',
      body: 'Vuelve a iniciar sesión para seguir aquí.',
    },
    account_deleted: {
      title: 'Tu cuenta se eliminó',
      body: 'Si inicias sesión con el mismo correo, se creará una nueva.',
    },
  },
  organization: {
    title: 'Crea una organización o únete a una',
    lead: 'Guarda tus pruebas y equipos. Basta con una persona.',
    name: 'Nombre de la organización',
    yourName: 'Tu nombre',
    yourNamePlaceholder: 'Para pruebas e informes',
    namePlaceholder: 'Tu taller, flota o nombre',
    create: 'Crear organización',
    invite: 'Código de invitación',
    invitePlaceholder: '8 caracteres',
    join: 'Unirme a la organización',
    signedInAs: 'Sesión iniciada como {{email}}',
  },
};
