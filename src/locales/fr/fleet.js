export default {
  gone: {
    own: '{{name}} a été supprimé',
    shared: '{{name}} n’est plus partagé avec vous',
  },
};
