export default {
  logo: 'Logo',
  add: 'Ajouter un logo',
  change: 'Changer de logo',
  remove: 'Retirer',
  removeLogo: 'Retirer le logo',
  hint: 'Un PNG ou un JPEG, pour les rapports de toute l’équipe. Il est réduit à {{width}}\u00a0×\u00a0{{height}} pixels et {{kilobytes}} Ko au plus.',
  errors: {
    logo_not_png_or_jpeg:
      'Ce fichier n’est ni un PNG ni un JPEG. Enregistrez le logo dans l’un de ces formats et réessayez.',
    logo_damaged:
      'Cette image est endommagée ou incomplète. Essayez une autre copie.',
    logo_too_large:
      'Cette image n’a pas pu être assez réduite. Essayez une copie plus petite.',
  },
};
