// Metro loads gesture-handler's sources, whose worklets Babel compiles. Jest would load its build.
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

const preferSource = manifest => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? {...options, packageFilter: preferSource}
      : options,
  );
