// Paper's Babel plugin imports each component by its own path. It has no path for the themes, and would bundle
// the whole library to get them.
const paper = require('react-native-paper/lib/mappings.json');

const theme = (name) => ({ [name]: { path: 'lib/module/styles/themes', name } });

module.exports = { ...paper, mappings: { ...paper.mappings, ...theme('MD3LightTheme'), ...theme('MD3DarkTheme') } };
