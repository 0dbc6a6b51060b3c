module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [{ path: '<rootDir>/src/i18n/catalogs/{locale}', include: ['<rootDir>/src'], exclude: ['**/*.test.*'] }],
  formatOptions: { lineNumbers: false },
};
