/** Metro resolves this call when it bundles. It has a module of its own so that Jest can replace it. */
export const routeFiles = require.context('../../../app');
