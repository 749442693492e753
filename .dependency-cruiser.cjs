const server = '^apps/server/src';
const client = '^apps/client/src';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'shared-stands-alone',
      { path: '^packages/shared' },
      { path: '^apps|node_modules/(react|kysely)' },
    ),
    forbid('shared-has-no-node', { path: '^packages/shared' }, { dependencyTypes: ['core'] }),
    forbid('client-never-imports-server', { path: client }, { path: server }),
    forbid('server-never-imports-client', { path: server }, { path: client }),
    forbid(
      'only-context-picks-adapters',
      { path: server, pathNot: `${server}/(context\\.ts|adapters|commands|testing|demo)` },
      { path: `${server}/adapters` },
    ),
    forbid(
      'features-sit-below-flows',
      { path: `${server}/features` },
      { path: `${server}/(flows|commands|demo)` },
    ),
    forbid(
      'server-base-knows-no-feature',
      { path: `${server}/(ports|http|db|jobs|adapters)` },
      { path: `${server}/(features|flows|commands|demo)` },
    ),
    forbid('product-never-imports-tests', { pathNot: '/testing/' }, { path: '/testing/' }),
    forbid('nothing-imports-routes', { path: client, pathNot: 'entry\\.web' }, { path: `${client}/app/` }),
    forbid(
      'features-sit-below-screens',
      { path: `${client}/features` },
      { path: `${client}/(home|console|shell)` },
    ),
    forbid(
      'client-base-knows-no-feature',
      { path: `${client}/(ui|api|platform)` },
      { path: `${client}/(features|home|console|shell)` },
    ),
    forbid('platform-is-the-floor', { path: `${client}/platform` }, { path: `${client}/(ui|api)` }),
    forbid(
      'app-takes-only-types-from-contracts',
      { path: client },
      { path: '^packages/shared/.*contract\\.ts$' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: require.resolve('./tsconfig.imports.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
