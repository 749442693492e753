// Fails if features depend on each other in a circle. dependency-cruiser's own rule for folders misses such a circle,
// as it takes a feature's public/ for a folder apart from the rest.

import { cruise, type ICruiseResult } from 'dependency-cruiser';
import extractOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';

const feature = '^apps/[^/]+/src/features/[^/]+/';
const { output } = await cruise(['apps/server/src/features', 'apps/client/src/features'], {
  ...(await extractOptions('./.dependency-cruiser.cjs')),
  validate: false,
  includeOnly: feature,
  collapse: feature,
});
const importsOf = new Map(
  (output as ICruiseResult).modules.map(({ source, dependencies }) => [
    source,
    dependencies.map(({ resolved }) => resolved).filter((other) => other !== source),
  ]),
);

const cleared = new Set<string>();

function follow(name: string, path: string[]): void {
  if (path.includes(name)) {
    const circle = [...path.slice(path.indexOf(name)), name];
    console.error(`These features depend on each other in a circle:\n  ${circle.join(' →\n  ')}`);
    process.exit(1);
  }
  if (cleared.has(name)) return;
  for (const next of importsOf.get(name) ?? []) follow(next, [...path, name]);
  cleared.add(name);
}

for (const name of importsOf.keys()) follow(name, []);
console.log(`No circle among ${importsOf.size} features.`);
