const { cpSync } = require('node:fs');

// Expo takes a page only from inside the project, and Metro serves that folder without the /app prefix.
cpSync(`${__dirname}/../frontend/public`, `${__dirname}/public`, { recursive: true });
cpSync(`${__dirname}/public/ground.js`, `${__dirname}/public/app/ground.js`);

module.exports = require('@porchlight/frontend/appConfig')(process.env.EXPO_PUBLIC_DEV_SERVER_URL, __dirname);
