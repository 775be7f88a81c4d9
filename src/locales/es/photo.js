export default {
  errors: {
    photo_empty: 'Ese archivo está vacío. Elige otra imagen.',
    photo_damaged:
      'Esa imagen está dañada o incompleta. Elige otra o toma una foto nueva.',
    photo_not_an_image:
      'Ese archivo no es una imagen. Elige una foto o una captura de pantalla del código.',
    photo_unsupported:
      'No se puede leer ese formato de imagen. Haz una captura de pantalla de la imagen y elígela.',
    photo_too_large:
      'Esa imagen supera los {{megapixels}} megapíxeles o los {{megabytes}} MB. Recórtala alrededor del código e inténtalo de nuevo.',
  },
};
