const WORKLETS = '/node_modules/react-native-worklets';

/**
 * Gives tests the JavaScript version of react-native-worklets. Its own resolver looks for its name
 * anywhere in a path, and so also matches pnpm's folders for the packages that depend on it.
 */
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    options.basedir.includes(WORKLETS) || request.startsWith('react-native-worklets')
      ? { ...options, extensions: options.extensions.filter((each) => !each.includes('native')) }
      : options,
  );
