export default {
  logo: 'Logotipo',
  add: 'Añadir un logotipo',
  change: 'Cambiar logotipo',
  remove: 'Quitar',
  removeLogo: 'Quitar el logotipo',
  hint: 'Un PNG o JPEG, para los informes de todos. Se reduce a un máximo de {{width}}\u00a0×\u00a0{{height}} píxeles y {{kilobytes}} KB.',
  errors: {
    logo_not_png_or_jpeg:
      'Ese archivo no es PNG ni JPEG. Guarda el logotipo en uno de esos formatos e inténtalo de nuevo.',
    logo_damaged: 'Esa imagen está dañada o incompleta. Prueba con otra copia.',
    logo_too_large:
      'No se pudo reducir lo suficiente esa imagen. Prueba con una copia más pequeña.',
  },
};
