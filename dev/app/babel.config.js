module.exports = require('@roundbook/mobile/babel.config');
