const path = require('node:path');

const PRODUCTION_ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // The dotenv plugin also inlines process.env reads, so it runs only on the file that imports @env.
      test: filePath => filePath === PRODUCTION_ENTRY_PATH,
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
