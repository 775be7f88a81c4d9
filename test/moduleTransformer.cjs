const { transform } = require('sucrase');

// For code that needs only its imports and JSX rewritten, which takes Babel many times as long.
exports.process = source =>
  transform(source, {
    transforms: ['imports', 'jsx'],
    jsxRuntime: 'automatic',
    production: true,
    disableESTransforms: true,
  });
