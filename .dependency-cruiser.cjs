const server = '^apps/server/src';
const client = '^apps/client/src';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** From the top. Nothing imports from a layer above its own. */
const serverLayers = [
  'commands|demo',
  'flows|workers',
  'features',
  'belonging',
  'http|adapters',
  'jobs',
  'db|ports',
];

const layers = (root, names) =>
  names
    .slice(1)
    .map((name, index) =>
      forbid(
        `imports-point-down-from-${name}`,
        { path: `${root}/(${name})/` },
        { path: `${root}/(${names.slice(0, index + 1).join('|')})/` },
      ),
    );

/** From outside a feature, only its public surface may be imported, and no two features depend on each other. */
const featureRules = (root, surface, exempt) => [
  forbid(
    'features-meet-at-their-surfaces',
    { path: `${root}/features/([^/]+)/` },
    { path: `${root}/features/[^/]+/`, pathNot: `${root}/features/($1/|[^/]+/${surface})` },
  ),
  forbid(
    'features-are-entered-at-their-surfaces',
    { path: root, pathNot: `${root}/features/[^/]+/|${exempt}` },
    { path: `${root}/features/[^/]+/`, pathNot: `${root}/features/[^/]+/${surface}` },
  ),
  {
    ...forbid('no-cycles-between-features', { path: `${root}/features/[^/]+$` }, { circular: true }),
    scope: 'folder',
  },
];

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
    ...layers(server, serverLayers),
    ...featureRules(server, 'public\\.ts$', `${server}/(testing|features/list\\.ts)`),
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
