const { metroConfigFor } = require('./metro.base');

module.exports = metroConfigFor(__dirname);
