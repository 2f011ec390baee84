import { getTableColumns } from 'drizzle-orm';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createJsonSelection, readJsonRows } from './jsonRows';
import { createTestStorage } from '../../test/testStorage';

const samples = sqliteTable('samples', {
  displayName: text(),
  rating: real(),
  isRadio: integer({ mode: 'boolean' }),
  options: text({ mode: 'json' }),
});

it.each([
  { displayName: '"Işık" \\ 🔞', rating: 7.3, isRadio: true, options: { catchup: { days: 3 } } },
  { displayName: '{"a":1}', rating: 0, isRadio: false, options: null },
  { displayName: null, rating: null, isRadio: null, options: [] },
])('reads %j as it was stored', async (row) => {
  const { userDatabase } = await createTestStorage();
  await userDatabase.executeSql('CREATE TABLE samples (display_name, rating, is_radio, options)');
  await userDatabase.insert(samples).values(row);

  const query = userDatabase.select(createJsonSelection(getTableColumns(samples))).from(samples);

  expect(await readJsonRows(query)).toEqual([row]);
});
