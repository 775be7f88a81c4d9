const { transform } = require('sucrase');

// For packages that need only their imports rewritten, which takes Babel many times as long.
exports.process = source =>
  transform(source, { transforms: ['imports'], disableESTransforms: true });
