export default {
  gone: {
    own: 'Se eliminó {{name}}',
    shared: '{{name}} ya no se comparte contigo',
  },
};
