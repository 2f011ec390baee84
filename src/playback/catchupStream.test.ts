import { findCatchupStream } from './catchupStream';
import { formatGuide, formatProgramme } from '../../test/formatGuide';
import { createGuideFixture, NOW_SEC } from '../../test/guideFixture';

it("resolves the programme's catchup-id, with the password masked", async () => {
  const entry = { name: 'Kuzey News', attributes: 'tvg-id="kuzey.tr" catchup="vod"' };
  const { storage, playlistId, channels, importGuides } = await createGuideFixture(
    [entry],
    '?username=ada&password=s3cret'
  );
  const attributes = 'catchup-id="http://tv.example/movie/ada/s3cret/9.mp4"';
  await importGuides([
    formatGuide([formatProgramme({ title: 'Bulletin', startSec: NOW_SEC, attributes })]),
  ]);

  const stream = await findCatchupStream(storage, playlistId, channels[0], {
    startSec: NOW_SEC,
    durationSec: 60,
  });

  expect(stream).toEqual({
    streamUrl: 'http://tv.example/movie/ada/{password}/9.mp4',
    programmeTitle: 'Bulletin',
  });
});
