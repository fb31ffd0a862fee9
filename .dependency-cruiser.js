const SHARED_DIRECTORIES = ['domain', 'types', 'constants', 'utils', 'locales', 'assets'];
const TEST_FILES = ['\\.test\\.tsx?$', '^test/', '^desktop/test/'];

/** What each layer may import besides itself, the shared directories, libraries and types. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks'],
  components: ['hooks'],
  hooks: ['services', 'store'],
  services: ['store'],
  store: [],
  adapters: [],
  desktop: ['app', 'hooks', 'services', 'store', 'adapters'],
  ...Object.fromEntries(SHARED_DIRECTORIES.map((directory) => [directory, []])),
};

function matchDirectories(directories) {
  return `^(${directories.join('|')})/`;
}

function createLayerRule([layer, allowedLayers]) {
  return {
    name: `${layer}-imports`,
    severity: 'error',
    from: { path: `^${layer}/`, pathNot: TEST_FILES },
    to: {
      pathNot: [
        matchDirectories([layer, ...allowedLayers, ...SHARED_DIRECTORIES]),
        'node_modules/',
        '^package\\.json$',
      ],
      dependencyTypesNot: ['type-only', 'core', 'unknown'],
    },
  };
}

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(createLayerRule),
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'only-tests-import-tests',
      severity: 'error',
      from: { pathNot: TEST_FILES },
      to: { path: TEST_FILES },
    },
    {
      name: 'only-tests-import-dev',
      severity: 'error',
      from: { pathNot: [...TEST_FILES, '^dev/'] },
      to: { path: '^dev/' },
    },
    {
      name: 'no-react-below-hooks',
      severity: 'error',
      from: {
        path: matchDirectories(['services', 'store', 'domain', 'utils']),
        pathNot: TEST_FILES,
      },
      to: {
        path: '^node_modules/(react|react-native|expo[^/]*)/',
        dependencyTypesNot: ['type-only'],
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(desktop/)?(dist|ios|android|coverage)/|\\.expo/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
