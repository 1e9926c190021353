module.exports = (api) => {
  api.cache(true);
  const paperImports = ['react-native-paper/babel', { mappings: require.resolve('./scripts/paper-mappings.js') }];
  return { presets: ['babel-preset-expo'], env: { production: { plugins: [paperImports] } } };
};
