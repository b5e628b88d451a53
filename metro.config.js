const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet publishes its build without Node.js built-ins only under the `browser` condition.
for (const platform of ['ios', 'android']) {
  config.resolver.unstable_conditionsByPlatform[platform].push('browser');
}

module.exports = config;
