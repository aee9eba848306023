const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Metro takes gesture-handler's source, in which Babel can find the worklets.
const asMetro = {
  packageFilter: manifest => ({...manifest, main: manifest['react-native']}),
};

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    ...(request.startsWith('react-native-gesture-handler') && asMetro),
  });
