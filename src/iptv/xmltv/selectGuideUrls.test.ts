import { selectGuideUrls } from './selectGuideUrls';

const toUrls = (names) =>
  names.split(' ').map((name) => `http://guides.example/epg_${name}.xml.gz`);

it.each([
  'http://a.example/epg_TR1.xml.gz',
  'http://a.example/guides/tr/all.xml',
  'http://a.example/turkey2.xml',
  'http://a.example/guide?country=tr',
])('puts %s first for a viewer in Türkiye', (url) => {
  expect(selectGuideUrls([...toUrls('AL1 AR1 AT1 AU1'), url], ['TR'])[0]).toBe(url);
});

it("ignores the country of the host's domain", () => {
  const urls = [...toUrls('AL1 AR1 AT1'), 'http://example.tr/epg_FR1.xml'];

  expect(selectGuideUrls(urls, ['TR'])).toEqual(toUrls('AL1 AR1 AT1'));
});

it("adds the first other guides to fewer than three of the viewer's", () => {
  expect(selectGuideUrls(toUrls('AL1 AR1 AT1 UK1'), ['GB'])).toEqual(toUrls('UK1 AL1 AR1'));
});

it("alternates between the viewer's countries, up to six guides", () => {
  const urls = toUrls('AL1 DE1 DE2 DE3 DE4 DE5 DE6 TR1 TR3');

  expect(selectGuideUrls(urls, ['TR', 'DE'])).toEqual(toUrls('TR1 DE1 TR3 DE2 DE3 DE4'));
});
