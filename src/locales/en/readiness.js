export default {
  reading: 'Opening earlier tests…',
  summing: 'Working out what each asset needs…',
};
