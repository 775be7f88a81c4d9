export default {
  reading: 'Ouverture des tests précédents…',
  summing: 'Calcul de l’état de chaque équipement…',
};
