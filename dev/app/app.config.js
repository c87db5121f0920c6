const appConfig = require('../../mobile/app.config');

// Expo resolves asset paths from the directory that it is started in.
module.exports = JSON.parse(
  JSON.stringify(appConfig).replaceAll('"./assets/', '"../../mobile/assets/'),
);
