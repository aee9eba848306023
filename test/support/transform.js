const {transformSync} = require('esbuild');

// Tests with no React Native in them don't need Babel, which is far slower.
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: 'default',
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    sourcemap: 'both',
    supported: {'dynamic-import': false},
  });
