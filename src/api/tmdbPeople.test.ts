import { findTmdbPerson } from './tmdbPeople';
import { createStandInTmdbClient } from '../../dev/tmdb/createStandInTmdbClient';
import { startTmdbServer } from '../../dev/tmdb/startTmdbServer';
import { createTestStorage } from '../../test/testStorage';

let server;
let context;

beforeAll(async () => {
  server = await startTmdbServer();
});

beforeEach(async () => {
  const { userDatabase } = await createTestStorage();
  context = { client: createStandInTmdbClient(server.url), database: userDatabase, language: 'en' };
});

afterAll(() => server.close());

it('reads a person with their movies and series', async () => {
  expect(await findTmdbPerson(context, { id: 1, name: '' })).toMatchObject({
    name: 'Defne Aksoylu',
    birthYear: 1981,
    birthplace: 'İzmir, Türkiye',
    titlesByType: {
      movie: expect.arrayContaining([expect.objectContaining({ title: 'Deep Hush', year: 2022 })]),
      tv: expect.arrayContaining([expect.objectContaining({ title: 'Harbor Crossing' })]),
    },
  });
});

it('omits adult titles', async () => {
  const { titlesByType } = await findTmdbPerson(context, { id: 1, name: '' });

  expect(titlesByType.movie.map(({ title }) => title)).not.toContain('Velvet Curfew');
});

it.each([
  ['BARAN ERDINCER', 5],
  ['Baran', undefined],
])('finds for the name %s the id %s', async (name, expectedId) => {
  expect((await findTmdbPerson(context, { name }))?.id).toBe(expectedId);
});

it('takes a missing Turkish biography from English', async () => {
  const person = await findTmdbPerson({ ...context, language: 'tr' }, { id: 1, name: '' });

  expect(person.biography).toMatch(/^Defne Aksoylu left a ferry company/);
});

it('finds a cached person without a request', async () => {
  await findTmdbPerson(context, { name: 'Tomas Verrin' });

  expect((await findTmdbPerson({ ...context, client: {} }, { name: 'Tomas Verrin' })).id).toBe(2);
});
