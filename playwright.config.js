module.exports = { ...require('./e2e/support/baseConfig'), testDir: 'e2e', testMatch: '*.spec.js' };
