export default {
  hiding: {
    title_one: 'Masquer un constat ?',
    title_other: 'Masquer {{count, number}} constats ?',
    body: 'Les tests sont conservés, mais les batteries au-delà du nouveau nombre quittent les listes de travail et les rapports.',
    confirm: 'Réduire quand même',
  },
};
