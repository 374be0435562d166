const isMarkedSource = (filename = '') => /node_modules[\\/]marked[\\/]/.test(filename);

module.exports = {
  overrides: [
    {
      exclude: isMarkedSource,
      presets: ['module:@react-native/babel-preset'],
      plugins: [
        // zod uses `export * as`, which the React Native preset does not transform.
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
      ],
    },
    {
      // marked joins regular expressions by their source, which the preset's rewriting corrupts.
      include: isMarkedSource,
      plugins: [
        '@babel/plugin-transform-modules-commonjs',
        '@babel/plugin-transform-block-scoping',
      ],
    },
  ],
};
