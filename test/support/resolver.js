const resolveWorklets = require('react-native-worklets/jest/resolver');

// Resolves packages as Metro does: React Native's deep imports bypass its `exports`, and the
// bottom sheet is read from its source, which the worklets plugin must compile.
const filterPackage = manifest => {
  if (manifest.name === 'react-native') {
    return {...manifest, exports: undefined};
  }
  if (manifest.name === '@gorhom/bottom-sheet') {
    return {...manifest, main: manifest['react-native']};
  }
  return manifest;
};

module.exports = (request, options) =>
  resolveWorklets(request, {...options, packageFilter: filterPackage});
