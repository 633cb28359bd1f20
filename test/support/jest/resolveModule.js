const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE_PATTERN = /^@?firebase\//;
const NODE_CONDITIONS = ['node', 'require', 'default'];

/** Resolves Firebase to its Node build, which reaches the emulators without XMLHttpRequest. */
module.exports = function resolveModule(request, options) {
  const conditions = FIREBASE_PACKAGE_PATTERN.test(request) ? NODE_CONDITIONS : options.conditions;
  return resolveWithWorklets(request, { ...options, conditions });
};
