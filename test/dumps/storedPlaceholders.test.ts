import { openStoredData } from './openStoredData';

const insertChannel = (streamUrl) => `
  INSERT INTO items (id, keeps_repeats, kind, category_position, title, search_text, stream_url)
  VALUES (hex(randomblob(4)), 0, 'live', 1, 'Volta', '', '${streamUrl}');`;

async function readColumn(catalog, table, column) {
  const database = await (await openStoredData({ catalog })).catalogs.getDatabase('home');
  return (await database.executeSql(`SELECT ${column} FROM ${table}`)).flat();
}

describe('a password placeholder of version 1.0.0', () => {
  it.each([
    ['http://other.example/{password}', 'http://other.example/%7Bpassword%7D'],
    [
      'http://other.example/deniz/{password}/1.ts',
      'http://other.example/deniz/%7Bpassword%7D/1.ts',
    ],
    [
      'http://tv.example.other.example/{password}',
      'http://tv.example.other.example/%7Bpassword%7D',
    ],
    [
      'http://tv.example@other.example/{password}',
      'http://tv.example@other.example/%7Bpassword%7D',
    ],
    ['http://tv.example/play?key={password}', 'http://tv.example/play?key={password}'],
  ])('in the stream URL %s becomes %s', async (streamUrl, expectedUrl) => {
    expect(await readColumn(insertChannel(streamUrl), 'items', 'stream_url')).toContain(
      expectedUrl
    );
  });

  it.each([
    [
      'stays',
      'https://cdn.example:8443/deniz/{password}/1.ts',
      'https://cdn.example:8443/deniz/{password}/1.ts',
    ],
    [
      'is escaped without the username',
      'http://cdn.example/{password}',
      'http://cdn.example/%7Bpassword%7D',
    ],
  ])('on the host of most streams %s', async (_title, streamUrl, expectedUrl) => {
    const catalog = insertChannel(streamUrl).repeat(2);

    expect(await readColumn(catalog, 'items', 'stream_url')).toContain(expectedUrl);
  });

  it.each([
    ['items', 'image_url'],
    ['items', 'stream_options'],
    ['episodes', 'stream_url'],
    ['guide_sources', 'url'],
    ['provider_details', 'details'],
  ])('is escaped in %s.%s for another host', async (table, column) => {
    const catalog = `
      INSERT INTO guide_sources VALUES (1, '');
      INSERT INTO provider_details VALUES ('movie:2', '');
      UPDATE ${table} SET ${column} = 'http://other.example/{password}';`;

    expect(await readColumn(catalog, table, column)).toContain(
      'http://other.example/%7Bpassword%7D'
    );
  });

  it("is escaped in a programme's catch-up id", async () => {
    const { guides } = await openStoredData({
      epg: "UPDATE programmes SET catchup_id = '{password}';",
    });

    const rows = await (
      await guides.getDatabase('home')
    ).executeSql('SELECT catchup_id FROM programmes');

    expect(rows).toEqual([['%7Bpassword%7D']]);
  });
});
