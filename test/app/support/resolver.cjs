const reactNativeResolver = require('@react-native/jest-preset/jest/resolver.js');
const workletsResolver = require('react-native-worklets/jest/resolver.js');

// Jest takes one resolver, and both libraries need theirs.
module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      reactNativeResolver(name, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
      }),
  });
