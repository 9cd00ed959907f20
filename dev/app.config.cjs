module.exports = require('@porchlight/frontend/appConfig')(process.env.EXPO_PUBLIC_DEV_SERVER_URL, __dirname);
