const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The React Native environment selects these packages' browser builds, which cannot use Node's network.
const NODE_PACKAGE_PATTERN = /^(axios|msw|@mswjs\/interceptors|ws)($|\/)/;

module.exports = (request, options) => {
  if (!NODE_PACKAGE_PATTERN.test(request)) return resolveWithWorklets(request, options);
  return options.defaultResolver(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
  });
};
