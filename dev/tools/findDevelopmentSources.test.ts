import {findDevelopmentSources} from './findDevelopmentSources';

test('finds files from dev/, test/ and unit tests', () => {
  const sources = [
    '/app/dev/simulator/Simulation.ts',
    'test/support/renderApp.tsx',
    '/app/src/domain/geo.test.ts',
  ];

  expect(findDevelopmentSources(sources, '/app')).toEqual([
    'dev/simulator/Simulation.ts',
    'test/support/renderApp.tsx',
    'src/domain/geo.test.ts',
  ]);
});

test('ignores directories named dev above the project or inside a package', () => {
  const sources = [
    '/home/dev/app/src/App.tsx',
    '/home/dev/app/node_modules/library/dev/index.js',
  ];

  expect(findDevelopmentSources(sources, '/home/dev/app')).toEqual([]);
});
