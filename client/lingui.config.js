const { formatter } = require('@lingui/format-po');

const exclude = ['**/*.test.*', '**/testing/**'];

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'zh-Hans', 'vi', 'ar'],
  catalogs: [
    { path: '<rootDir>/src/i18n/catalogs/{locale}', include: ['<rootDir>/src'], exclude },
    { path: '<rootDir>/../server/src/platform/catalogs/{locale}', include: ['<rootDir>/../server/src'], exclude },
  ],
  orderBy: 'message',
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
