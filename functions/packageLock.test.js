// After a failure here, run `npm run lock:functions`.
import rootLock from '../package-lock.json';
import functionsLock from './package-lock.json';
import functionsPackage from './package.json';

function listVersions({ packages }) {
  return Object.entries(packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

test("the lock file is for package.json's dependencies", () => {
  expect(functionsLock.packages[''].dependencies).toEqual(functionsPackage.dependencies);
});

test('every deployed version is in the root lock file', () => {
  const testedVersions = new Set(listVersions(rootLock));

  expect(listVersions(functionsLock).filter(version => !testedVersions.has(version))).toEqual([]);
});
