// The Functions emulator's entry. It watches only this directory; the `watchedSource` link adds functions/.
const { createDevFunctions } = require('./createDevFunctions.mjs');

module.exports = createDevFunctions({ getCurrentTime: Date.now });
