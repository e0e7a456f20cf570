/** The import rules: each layer may import only the layers below it. */

/** Forbids every layer in `layers` (highest first) to import a layer above it. */
function createLayerRules(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${root}/${layer} imports a higher layer`,
    severity: 'error',
    from: { path: `^${root}/(${layer})/` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})/`, pathNot: 'navigation/routes\\.ts$' },
  }));
}

function createBoundaryRule(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: '/(test|__tests__)/' }, to: { path: to } };
}

module.exports = {
  forbidden: [
    { name: 'import cycle', severity: 'error', from: {}, to: { circular: true } },
    createBoundaryRule('product code imports tooling', '^(apps|packages)/', '^(dev|test|bench)/'),
    createBoundaryRule(
      'product code imports tests',
      '^(apps|packages)/',
      '^(apps|packages)/[^/]+/(test|__tests__)/',
    ),
    createBoundaryRule('the domain imports an app', '^packages/', '^apps/'),
    createBoundaryRule('the app imports the server', '^apps/mobile/', '^apps/server/'),
    createBoundaryRule('the server imports the app', '^apps/server/', '^apps/mobile/'),
    createBoundaryRule(
      'a service imports React',
      '^apps/mobile/src/services/',
      'node_modules/(react|react-native)/',
    ),
    createBoundaryRule(
      'only the entry point imports device modules',
      '^apps/mobile/(App|src/(?!platform/device/))',
      '^apps/mobile/src/platform/device/',
    ),
    ...createLayerRules('apps/mobile/src', [
      'navigation',
      'screens',
      'components',
      'hooks',
      'stores|services',
      'platform',
      'theme|locales|utils',
    ]),
    ...createLayerRules('apps/server/src', ['routes|jobs|admin', 'services', 'models|sources', 'core']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev|bench)/[^/]+/(dist|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
