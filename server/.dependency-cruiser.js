const MODULE = '^src/(?:modules|workflows)/';
const OWN_MODULE = '^(src/(?:modules|workflows)/[^/]+/)';
const PUBLIC_API = `${MODULE}[^/]+/index\\.ts$`;
const READ_ONLY_MODULE = '^src/modules/(?:dashboard|portal|reports)/';
const ENTRY_POINT = '^src/(?:main\\.ts$|subprocess/main\\.ts$|commands/)';
const WIRING = '^src/(?:(?:main|startServer|routes|jobHandlers)\\.ts$|commands/)';

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'no-file-cycle',
      comment: 'Move what both files need into a third file.',
      from: {},
      to: { circular: true },
    },
    {
      name: 'no-module-cycle',
      comment: 'Move the operation that needs both modules into src/workflows/.',
      scope: 'folder',
      from: { path: [`${MODULE}[^/]+$`, '^src/[^/]+$'] },
      to: { circular: true },
    },
    {
      name: 'public-api-only',
      comment: "Import from the other module's index.ts.",
      from: { path: OWN_MODULE },
      to: { path: MODULE, pathNot: ['^$1', PUBLIC_API] },
    },
    {
      name: 'no-feature-to-workflow',
      comment: 'Workflows and the read-only modules sit above the features. Make the caller a workflow.',
      from: { path: '^src/modules/', pathNot: READ_ONLY_MODULE },
      to: { path: ['^src/workflows/', READ_ONLY_MODULE] },
    },
    {
      name: 'no-infrastructure-to-module',
      comment: 'Infrastructure knows no feature. Pass the dependency in from src/startServer.ts.',
      from: { pathNot: [MODULE, WIRING] },
      to: { path: MODULE },
    },
    {
      name: 'no-import-of-wiring',
      comment: 'Only wiring imports wiring and route files.',
      from: { pathNot: WIRING },
      to: { path: [WIRING, '[rR]outes\\.ts$'] },
    },
    {
      name: 'no-query-to-service',
      comment: 'Imports run from routes to services to queries.',
      from: { path: '[qQ]ueries\\.ts$' },
      to: { path: '[sS]ervice\\.ts$' },
    },
    {
      name: 'no-development-code',
      comment: 'The build holds only src/.',
      from: {},
      to: { path: '^(?:dev|test|bench)/' },
    },
    {
      name: 'no-unregistered-file',
      comment: 'Add its routes to src/routes.ts or its job to src/jobHandlers.ts, or delete the file.',
      from: { path: ENTRY_POINT },
      to: { path: MODULE, reachable: false },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules',
    tsConfig: { fileName: 'tsconfig.json' },
    // Counts type-only imports too.
    tsPreCompilationDeps: true,
  },
};
