const { metroConfigFor } = require('@roundbook/mobile/metro.base');

module.exports = metroConfigFor(__dirname);
