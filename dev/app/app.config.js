module.exports = require('@roundbook/mobile/app.config');
