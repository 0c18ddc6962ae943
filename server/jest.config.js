const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  'jose',
  'oidc-provider',
  'openid-client',
  'oauth4webapi',
];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server/test'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/server/test/support/global-setup.ts',
  // A test mostly waits for PostgreSQL, and each worker opens up to 30 of its 100 connections.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
  transform: {
    '\\.[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
};
