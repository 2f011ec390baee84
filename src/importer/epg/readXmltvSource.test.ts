import range from 'lodash/range';

import { formatGuide, formatProgramme } from '../../../test/formatGuide';
import { createGuideFixture, formatCurrentProgramme, NOW_SEC } from '../../../test/guideFixture';

it('drops a catchup-id that holds the password placeholder', async () => {
  const { importGuides, openEpgScope } = await createGuideFixture();
  const attributes = 'catchup-id="http://other.example/{password}"';

  await importGuides([
    formatGuide([formatProgramme({ title: 'A', startSec: NOW_SEC, attributes })]),
  ]);

  const { database } = await openEpgScope();
  expect(await database.executeSql('SELECT title, catchup_id FROM programmes')).toEqual([
    ['A', null],
  ]);
});

it('keeps no programme of a source that is cut after several batches', async () => {
  const { importGuides, readSchedule } = await createGuideFixture();
  const longGuide = formatGuide(
    range(600).map((index) =>
      formatProgramme({ title: 'Cut', startSec: NOW_SEC + index, description: 'a'.repeat(1000) })
    )
  );

  await importGuides([
    longGuide.slice(0, -20),
    formatGuide([formatCurrentProgramme('kuzey.tr', 'Complete')]),
  ]);

  expect(await readSchedule()).toBe('Complete 0..1');
});
