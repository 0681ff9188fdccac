// A subprocess inherits execArgv. Vitest does not transform its TypeScript, so it needs a loader.
process.execArgv = ['--import', 'tsx'];
