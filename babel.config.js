module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The GIF encoder runs in a web view, so the app imports its source as a string.
    ['babel-plugin-inline-import', {extensions: ['gifenc/dist/gifenc.js']}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
