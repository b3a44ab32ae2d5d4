const createAppConfig = require('../app.config');

module.exports = function createDevAppConfig(context) {
  const config = createAppConfig(context);
  return { ...config, platforms: [...config.platforms, 'web'] };
};
