const { version } = require('../package.json');

module.exports = {
  name: 'Pierlight',
  slug: 'pierlight-dev',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/favicon.png' },
};
