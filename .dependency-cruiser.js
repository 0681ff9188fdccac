const moduleDirectory = 'modules/(?:composite/[^/]+|(?!composite/)[^/]+)';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-file-cycle', from: {}, to: { circular: true } },
    {
      name: 'no-module-cycle',
      comment: 'Move the screen that needs both modules to modules/composite/.',
      scope: 'folder',
      from: { path: `^${moduleDirectory}$` },
      to: { circular: true },
    },
    {
      name: 'public-api-only',
      comment: 'Import another module through its index.ts.',
      from: { path: `^(${moduleDirectory})/` },
      to: { path: '^modules/', pathNot: ['^$1/', `^${moduleDirectory}/index\\.ts$`] },
    },
    {
      name: 'no-feature-to-composite',
      from: { path: '^modules/', pathNot: '^modules/composite/' },
      to: { path: '^modules/composite/' },
    },
    {
      name: 'routes-export-screens',
      from: { path: '^app/' },
      to: { path: '^modules/', pathNot: '/(screens|layouts)/' },
    },
    { name: 'no-common-to-module', from: { path: '^(common|i18n)/' }, to: { path: '^modules/' } },
    { name: 'no-import-of-routes', from: {}, to: { path: '^app/' } },
    {
      name: 'no-product-to-development',
      from: { pathNot: ['\\.test\\.tsx?$', '^test/'] },
      to: { path: '^(dev|test|e2e|server)/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
