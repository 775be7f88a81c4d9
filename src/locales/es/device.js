export default {
  recipientCopied:
    'Se copió {{recipient}}. Pégalo como destinatario en la aplicación que elijas.',
  errors: {
    camera_unavailable:
      'Este teléfono no tiene una cámara que Voltmark pueda usar.',
    photo_permission_denied:
      'Voltmark no tiene permiso para usar la cámara. Actívalo en los ajustes del teléfono o elige una imagen de la galería.',
    photo_pick_failed: 'No se pudo abrir esa foto. Elige otra.',
    storage_failed:
      'Voltmark no pudo usar el almacenamiento del teléfono. Libera espacio y vuelve a intentarlo.',
    keychain_failed:
      'Voltmark no pudo acceder a tu sesión en este teléfono. Desbloquéalo y vuelve a intentarlo.',
    pdf_failed: 'No se pudo crear el PDF. Vuelve a intentarlo.',
    file_write_failed:
      'No se pudo crear el archivo. Libera espacio y vuelve a intentarlo.',
    file_save_failed: 'No se pudo guardar el archivo ahí. Elige otra carpeta.',
    file_read_failed:
      'No se pudo abrir ese archivo. Si está en la nube, descárgalo primero.',
    file_too_large:
      'Ese archivo ocupa más de {{megabytes}} MB. Divídelo en archivos más pequeños.',
    share_failed: 'No se pudo compartir. Vuelve a intentarlo.',
    mail_failed:
      'No se pudo abrir el correo. Vuelve a intentarlo o usa Compartir.',
    print_failed: 'No se pudo imprimir. Vuelve a intentarlo o guarda el PDF.',
    passkey_none:
      'Este teléfono no tiene una llave de acceso de Voltmark. Inicia sesión con un código por correo.',
    passkey_exists:
      'Este teléfono ya tiene una llave de acceso para tu cuenta.',
    passkey_unsupported:
      'Este teléfono aún no puede guardar llaves de acceso. Necesita un bloqueo de pantalla y un gestor de contraseñas.',
    passkey_failed:
      'La llave de acceso no funcionó. Vuelve a intentarlo o usa un código por correo.',
  },
};
