// Tests that need the JVM, which check.mjs provides. `npm test` does not match them.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/scripts/native'],
  testMatch: ['**/*.jvm.ts'],
  testEnvironment: 'node',
  testTimeout: 120_000,
};
