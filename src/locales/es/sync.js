export default {
  cutOff: {
    offline: 'Sin conexión',
    unreachable: 'El servidor no responde',
    resumes: 'Sigue probando. Todo se sincronizará solo.',
  },
  notDownloaded: {
    title: 'Aún no se ha descargado nada',
    hint: 'Los datos de tu organización aparecerán tras la primera sincronización. Mientras tanto, puedes hacer pruebas.',
  },
  errors: {
    offline: 'No tienes conexión. Revísala e inténtalo de nuevo.',
    offline_connected:
      'No se puede acceder al servidor de Voltmark. Inténtalo en un momento.',
    timeout: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
    bad_answer:
      'Esta red no llega a Voltmark. Inicia sesión en la red wifi o usa datos móviles, e inténtalo de nuevo.',
    server_error:
      'El servidor tuvo un problema. Inténtalo de nuevo en un momento.',
    test_deleted: 'Esta prueba se ha eliminado.',
    asset_deleted:
      'Este equipo se ha eliminado. Restáuralo desde la Papelera, en Ajustes.',
  },
};
