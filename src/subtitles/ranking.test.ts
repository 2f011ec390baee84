import { parseSubtitlePage } from '~/api/subtitleResponses';

import { sortSubtitleResults } from './ranking';

/** Each entry has more downloads than the next. */
function listReleaseNames(subject, entries) {
  const data = entries.map((attributes, index) => ({
    attributes: { ...attributes, download_count: 900 - index, files: [{ file_id: index }] },
  }));
  const query = { episode: null, ...subject };
  const { results } = parseSubtitlePage({ total_pages: 1, total_count: data.length, data }, query);
  return sortSubtitleResults(results, subject).map(({ releaseName }) => releaseName);
}

it.each([
  ['Dune', 1984, 'Dune.Part.Two.2024.WEB', 'Dune.1984.BluRay'],
  ['Dune', null, 'Dune.Part.Two.2024.WEB', 'Dune.1984.BluRay'],
  ['Dune', 1984, 'Dune.2021.2160p', 'Dune (1985) 1920x1080'],
  ['Dune', 1984, 'Dune.2021.WEB', 'Dune'],
  ['Dune 1984', null, 'Dune.2021.WEB', 'Dune.1984.BluRay'],
  ['Wonder Woman 1984', 2020, 'Wonder.Woman.2017.WEB', 'Wonder.Woman.1984.2020.WEB'],
  ['Rocky 2', null, 'Rocky.1976.WEB', 'Rocky.II.1979.WEB'],
  ['Şahsiyet', null, 'Sahsiyet.Plus.S01E02.WEB', 'Sahsiyet.S01E02.WEB'],
])('for %s (%s), lists %s after %s', (title, year, otherRelease, expectedRelease) => {
  const entries = [{ release: otherRelease }, { release: expectedRelease }];

  expect(listReleaseNames({ title, year }, entries)).toEqual([expectedRelease, otherRelease]);
});

it("prefers the service's title and year to the release name", () => {
  const entries = [
    { release: 'Dune.WEB', feature_details: { title: 'Dune', year: 2021 } },
    { release: 'dn-xvid', feature_details: { title: 'Dune', year: 1984 } },
  ];

  expect(listReleaseNames({ title: 'Dune', year: 1984 }, entries)).toEqual(['dn-xvid', 'Dune.WEB']);
});

it('lists the most downloaded file of the requested title first', () => {
  const entries = [{ release: 'Dune.1984.WEB' }, { release: 'Dune.1984.BluRay' }];

  expect(listReleaseNames({ title: 'Dune', year: 1984 }, entries)[0]).toBe('Dune.1984.WEB');
});
