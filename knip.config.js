const { dependencies: serverDependencies } = require('./server/package.json');

module.exports = {
  workspaces: {
    '.': {
      entry: [
        'babel.config.js',
        'bench/scan/fit-weights.ts',
        'dev/browser/main.tsx',
        'dev/scripts/*.ts',
        'e2e/support/{buildTemplate,serveApp}.ts',
      ],
      ignoreDependencies: [
        // Dev tooling runs the server, so it must use the server's copies of these.
        ...Object.keys(serverDependencies),
        // Loaded by a computed path, a bundler alias, or code that Babel emits.
        '@fontsource/cabin',
        'react-native-web',
        '@babel/runtime',
        // Named in babel.config.js, which Knip cannot load without release settings.
        '@react-native/babel-preset',
        'babel-plugin-transform-inline-environment-variables',
      ],
      babel: false,
      ignoreBinaries: ['tsc'],
    },
    server: {
      entry: [
        'src/main.ts',
        'src/operator/main.ts',
        'src/**/*.entity.ts',
        'src/database/migrations/*.ts',
        'test/**/*.test.ts',
        'test/database/freeze-release.ts',
      ],
    },
  },
  ignore: ['**/*.generated.ts'],
  ignoreExportsUsedInFile: true,
  rules: { cycles: 'error' },
};
