// Metro bundles whole modules, and valibot is one module of hundreds of functions. In a release, each file that imports
// it gets just the functions that it calls.
const { build } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');
const { packages } = require('../package-lock.json');

const root = dirname(require.resolve('../package.json'));
const expo = require(getDefaultConfig(root).transformer.babelTransformerPath);

const onlyValibot = {
  name: 'only-valibot',
  setup: ({ onResolve }) => onResolve({ filter: /./ }, ({ path }) => (path === 'valibot' ? null : { external: true })),
};

async function withValibotInlined(contents) {
  const stdin = { contents, loader: 'ts', resolveDir: root };
  const { outputFiles } = await build({ stdin, bundle: true, format: 'esm', write: false, plugins: [onlyValibot] });
  return outputFiles[0].text;
}

module.exports = {
  getCacheKey: (options) => expo.getCacheKey(options) + packages['node_modules/valibot'].version,
  async transform(file) {
    const isTrimmed = !file.options.dev && file.filename.endsWith('.ts') && file.src.includes("from 'valibot'");
    return expo.transform(isTrimmed ? { ...file, src: await withValibotInlined(file.src) } : file);
  },
};
