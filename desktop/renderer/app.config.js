const { version } = require('../../package.json');

module.exports = {
  name: 'Pierlight',
  slug: 'pierlight-desktop',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
