module.exports = require('@porchlight/frontend/babel.config');
