export default {
  errors: {
    photo_empty: 'Ce fichier est vide. Choisissez une autre image.',
    photo_damaged:
      'Cette image est endommagée ou incomplète. Choisissez-en une autre ou prenez une nouvelle photo.',
    photo_not_an_image:
      'Ce fichier n’est pas une image. Choisissez une photo ou une capture d’écran du code.',
    photo_unsupported:
      'Ce format d’image n’est pas lisible. Faites une capture d’écran de l’image et choisissez-la.',
    photo_too_large:
      'Cette image dépasse {{megapixels}} mégapixels ou {{megabytes}} Mo. Recadrez-la sur le code et réessayez.',
  },
};
