const { cpSync } = require('node:fs');

// Expo takes a page only from inside the project, and Metro serves that folder without the /app prefix.
for (const folder of ['public', 'public/app'])
  cpSync(`${__dirname}/../frontend/public`, `${__dirname}/${folder}`, { recursive: true });

module.exports = require('@porchlight/frontend/appConfig')(process.env.EXPO_PUBLIC_DEV_SERVER_URL, __dirname);
