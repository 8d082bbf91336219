// The production config, with its paths rebased to this directory and the browser preview added.
const addBuildSettings = require('../app.config');
const { expo } = require('../app.json');

const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = addBuildSettings({
  config: { ...config, platforms: [...config.platforms, 'web'] },
});
