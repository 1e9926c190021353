// ESLint's rules against web APIs that `browserslist` in package.json lacks. The web build checks the language itself.
const { api } = require('@mdn/browser-compat-data');
const browserslist = require('browserslist');
const compat = require('eslint-plugin-compat');

const OLDEST_IOS = Math.min(...browserslist().flatMap((name) => name.match(/^ios_saf ([\d.]+)/)?.[1] ?? []));
const LOOKBEHIND = String.raw`/\(\?<[=!]/`;

const firstIosWith = ({ __compat }) => Number([__compat.support.safari_ios].flat().at(-1).version_added || Infinity);

/** The plugin passes over static methods, such as AbortSignal.timeout. */
const newerStatics = Object.entries(api).flatMap(([object, members]) =>
  Object.keys(members)
    .filter((name) => name.endsWith('_static') && firstIosWith(members[name]) > OLDEST_IOS)
    .map((name) => ({ object, property: name.replace('_static', ''), message: `iOS ${OLDEST_IOS} lacks it.` })),
);

module.exports = {
  plugins: { compat },
  rules: {
    'compat/compat': 'error',
    'no-restricted-properties': ['error', ...newerStatics],
    // No checker looks for it in a string that becomes a pattern later.
    'no-restricted-syntax': [
      'error',
      {
        selector: `Literal[raw=${LOOKBEHIND}], TemplateElement[value.raw=${LOOKBEHIND}]`,
        message: 'Safari before 16.4 has no lookbehind.',
      },
    ],
  },
};
