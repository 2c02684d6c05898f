import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import indexConfig from '@/firestore.indexes.json';

const CLAUSE = /(where|orderBy)\('(\w+)'(?:, '([^']+)')?/g;

/** The emulator needs no indexes, so the queries are read from the source, one per statement. */
const queries = ['functions', 'hooks', 'services', 'stores']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((file) => `${directory}/${file}`),
  )
  .filter((path) => path.endsWith('.ts') && !path.includes('node_modules'))
  .flatMap((path) =>
    readFileSync(path, 'utf8')
      .split(';')
      .map((statement) => ({ path, clauses: [...statement.matchAll(CLAUSE)] })),
  )
  .filter(({ clauses }) => clauses.length > 0);

const declaredIndexes = [
  ...indexConfig.indexes.map(({ fields }) => fields),
  ...indexConfig.fieldOverrides.flatMap(({ fieldPath, indexes }) =>
    indexes.map(({ order }) => [{ fieldPath, order }]),
  ),
];

test.each(queries)('a query in $path has a declared index', ({ clauses }) => {
  const fields = clauses.map(([, , fieldPath, argument]) =>
    argument === 'array-contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: argument === 'desc' ? 'DESCENDING' : 'ASCENDING' },
  );
  expect(declaredIndexes).toContainEqual(fields);
});
