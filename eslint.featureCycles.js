const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FEATURE_LAYERS = ['components', 'hooks', 'domain'];
const FEATURE_IMPORT = /from '@\/(?:components|hooks|domain)\/(\w+)\//g;

/** Returns the features that each feature imports, over all of FEATURE_LAYERS. */
function readFeatureImports() {
  const importsByFeature = new Map();
  for (const layer of FEATURE_LAYERS) {
    const directory = path.join(__dirname, 'src', layer);
    for (const file of readdirSync(directory, { recursive: true })) {
      const [feature, ...rest] = file.split(path.sep);
      if (rest.length > 0 && /(?<!\.test)\.tsx?$/.test(file)) {
        const matches = readFileSync(path.join(directory, file), 'utf8').matchAll(FEATURE_IMPORT);
        const names = [...matches].map((match) => match[1]).filter((name) => name !== feature);
        importsByFeature.set(
          feature,
          new Set([...(importsByFeature.get(feature) ?? []), ...names]),
        );
      }
    }
  }
  return importsByFeature;
}

function dependsOn(importsByFeature, feature, dependency) {
  const reachable = new Set([feature]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const name of reachable) {
    importsByFeature.get(name)?.forEach((imported) => reachable.add(imported));
  }
  return reachable.has(dependency);
}

/** Returns a zone of `import/no-restricted-paths` for each import in a cycle between features. */
module.exports = function listFeatureCycleZones() {
  const importsByFeature = readFeatureImports();
  const listDirectories = (feature) => FEATURE_LAYERS.map((layer) => `./src/${layer}/${feature}`);
  return [...importsByFeature].flatMap(([feature, dependencies]) =>
    [...dependencies]
      .filter((dependency) => dependsOn(importsByFeature, dependency, feature))
      .map((dependency) => ({
        target: listDirectories(feature),
        from: listDirectories(dependency),
        message: `${dependency} also depends on ${feature}, which makes a cycle.`,
      })),
  );
};
