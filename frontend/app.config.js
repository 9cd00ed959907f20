module.exports = require('./appConfig')(process.env.PUBLIC_URL);
