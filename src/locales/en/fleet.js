export default {
  gone: {
    own: '{{name}} was deleted',
    shared: '{{name}} is no longer shared with you',
  },
};
