import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// ESLint refuses a cycle of files. It does not see a ring of folders, made through different files.

function featuresUsedBy(root, feature) {
  const used = readdirSync(path.join(root, feature), { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap((name) => {
      const file = path.join(feature, name);
      const imports = readFileSync(path.join(root, file), 'utf8').matchAll(/from '(\..*)'/g);
      return [...imports].map(([, target]) => path.join(file, '..', target).split(path.sep)[0]);
    });
  return used.filter((other) => other !== feature);
}

function isInRing(uses, feature) {
  const reached = new Set(uses.get(feature));
  for (const each of reached) uses.get(each)?.forEach((next) => reached.add(next));
  return reached.has(feature);
}

test.each(['server', 'app'])("the %s's features call each other one way only", (workspace) => {
  const root = path.join(__dirname, '..', workspace, 'src/features');
  const features = readdirSync(root).filter((name) => !name.startsWith('.'));
  const uses = new Map(features.map((feature) => [feature, featuresUsedBy(root, feature)]));

  expect(features.filter((feature) => isInRing(uses, feature))).toEqual([]);
});
