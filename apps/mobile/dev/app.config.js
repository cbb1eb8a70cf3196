const { expo } = require('../app.json');

// The file paths of app.json are relative to the parent directory.
const productionConfig = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);

module.exports = {
  ...productionConfig,
  name: 'Ttobak Dev',
  slug: 'ttobak-dev',
  platforms: [...productionConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: productionConfig.icon },
};
