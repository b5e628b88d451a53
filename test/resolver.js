const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/** Skips WatermelonDB's `.native` files, so that it loads its Node driver for real SQLite. */
module.exports = function resolveModule(request, options) {
  const extensions = options.basedir.includes('watermelondb')
    ? options.extensions?.filter((extension) => !extension.includes('native'))
    : options.extensions;

  return resolveWorkletsModule(request, {
    ...options,
    extensions,
    defaultResolver: (workletsRequest, workletsOptions) =>
      resolveReactNativeModule(workletsRequest, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
