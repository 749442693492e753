const server = '^apps/server/src';
const client = '^apps/client/src';
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

// These two lists are the folder list in docs/architecture.md, line for line. Change them together.
const serverLayers = [
  ['testing/'],
  ['main.ts'],
  ['commands/', 'demo/'],
  ['context.ts', 'server.ts'],
  ['flows/', 'workers/'],
  ['features/'],
  ['belonging/'],
  ['http/', 'adapters/'],
  ['jobs/'],
  ['db/', 'ports/'],
  ['config.ts'],
];

const clientLayers = [
  ['entry.ts', 'entry.web.ts'],
  ['app/'],
  ['shell/'],
  ['home/', 'console/'],
  ['features/'],
  ['pickers/'],
  ['ui/'],
  ['api/'],
  ['platform/'],
];

/** Nothing imports from a line above its own, and a new folder has to be given a line. */
function layers(root, lines) {
  const anyOf = (names) => `${root}/(${names.join('|').replaceAll('.', '\\.')})`;
  const pointDown = (line, index) =>
    forbid(
      `imports-point-down-from-${line[0].split(/\W/)[0]}`,
      { path: anyOf(line) },
      { path: anyOf(lines.slice(0, index + 1).flat()) },
    );
  return [
    ...lines.slice(1).map(pointDown),
    forbid('every-file-has-a-layer', { path: root, pathNot: anyOf(lines.flat()) }, {}),
  ];
}

/**
 * From outside a feature, only its public `surface` may be imported. What mounts the features (`mount.from`) may also
 * import their entry points (`mount.entry`). Circles of features are for scripts/check-feature-cycles.ts.
 */
function featureRules(root, surface, mount) {
  const feature = `${root}/features/[^/]+/`;
  const mounter = `${root}/${mount.from}`;
  return [
    forbid(
      'features-meet-at-their-surfaces',
      { path: `${root}/features/([^/]+)/` },
      { path: feature, pathNot: [`${root}/features/$1/`, feature + surface] },
    ),
    forbid(
      'features-are-entered-at-their-surfaces',
      { path: root, pathNot: [feature, mounter, `${root}/testing/`] },
      { path: feature, pathNot: feature + surface },
    ),
    forbid(
      'features-are-mounted-by-their-entries',
      { path: mounter },
      { path: feature, pathNot: [feature + surface, feature + mount.entry] },
    ),
  ];
}

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    ...layers(server, serverLayers),
    ...layers(client, clientLayers),
    ...featureRules(server, 'public\\.ts$', { from: 'features/list\\.ts$', entry: 'feature\\.ts$' }),
    // A folder, because Metro does not tree-shake: an index file would load the whole surface with any part of it.
    ...featureRules(client, 'public/', { from: 'app/', entry: '.*-screen\\.tsx$' }),
    forbid(
      'only-context-and-commands-pick-adapters',
      { path: server, pathNot: `${server}/(context\\.ts|adapters/|commands/)` },
      { path: `${server}/adapters/` },
    ),
    forbid('client-never-imports-server', { path: client }, { path: server }),
    forbid('server-never-imports-client', { path: server }, { path: client }),
    forbid(
      'shared-stands-alone',
      { path: '^packages/shared' },
      { path: '^apps|node_modules/(react|kysely)' },
    ),
    forbid('shared-has-no-node', { path: '^packages/shared' }, { dependencyTypes: ['core'] }),
    forbid(
      'app-takes-only-types-from-contracts',
      { path: client },
      { path: '^packages/shared/.*contract\\.ts$', dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    // Imports of types count too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./tsconfig.imports.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
