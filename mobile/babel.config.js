module.exports = api => {
  const forBrowser = api.caller(caller => caller?.name === 'babel-loader');
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Webpack needs the imports left in place to drop unused code.
        forBrowser
          ? { disableImportExportTransform: true, unstable_transformProfile: 'hermes-stable' }
          : {},
      ],
    ],
    plugins: [
      // zod is written with `export * as`, which React Native's preset does not read.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
