const { pick } = require('es-toolkit');
const { expo } = require('../app.json');
const { version } = require('../package.json');

module.exports = {
  ...pick(expo, ['name', 'slug', 'scheme', 'orientation', 'userInterfaceStyle', 'primaryColor']),
  version,
  platforms: [...expo.platforms, 'web'],
  web: { lang: 'pt-BR', favicon: './favicon.png' },
};
