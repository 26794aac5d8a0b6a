const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  // English is written in the code, and has no catalogue.
  locales: ['ar', 'ur', 'id'],
  catalogs: [
    { path: '<rootDir>/pipeline/messages/{locale}', include: ['src'], exclude: ['**/*.test.*', '**/__mocks__/**'] },
  ],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: 'message',
};
