const { resolver } = require('@react-native/jest-preset');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveReactNative = require(resolver);

/** Jest takes one resolver, and React Native and worklets each bring their own. */
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    defaultResolver: (path, inner) =>
      resolveWorklets(path, { ...inner, defaultResolver: options.defaultResolver }),
  });
