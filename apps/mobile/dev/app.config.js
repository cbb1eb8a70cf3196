const { expo } = require('../app.json');

// The file paths of app.json are relative to the parent directory.
const productionConfig = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);

module.exports = {
  ...productionConfig,
  name: 'Ttobak Dev',
  slug: 'ttobak-dev',
  scheme: 'ttobak-dev',
  platforms: [...productionConfig.platforms, 'web'],
  ios: { ...productionConfig.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...productionConfig.android, package: `${expo.android.package}.dev` },
  web: { bundler: 'metro', output: 'single', favicon: productionConfig.icon },
};
