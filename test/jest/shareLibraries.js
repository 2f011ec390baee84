/* global jest, requireInWorker */

// Jest would compile these again for each test file. They keep no state that a test changes.
const SHARED_LIBRARIES = [
  'cors',
  'drizzle-orm',
  'drizzle-orm/sqlite-core',
  'drizzle-orm/sqlite-proxy',
  'express',
  'fast-check',
  'libsql',
  'zod',
];

for (const name of SHARED_LIBRARIES) jest.doMock(name, () => requireInWorker(name));
