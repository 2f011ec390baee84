import { cleanTitle } from '~/iptv/names/titles';
import { formatSrtTimestamp } from '~/subtitles/srt';
import { formatTimecode } from '~/utils/formatTimecode';

import { DEMO_MOVIES, DEMO_SERIES } from '../provider/demoLibrary';
import { MOVIE_RECORDS } from '../tmdb/movieRecords';
import type { TitleRecord } from '../tmdb/records';
import { SERIES_RECORDS } from '../tmdb/seriesRecords';

type Feature = { title: string; tmdbId?: number; season?: number; number?: number };

export type CatalogFile = Feature & {
  fileId: number;
  language: keyof typeof CUE_LINES;
  release: string;
  downloadCount: number;
  isHearingImpaired: boolean;
};

const CUE_LINES = {
  en: ['The last ferry leaves at dusk.', 'Did you see the light?', 'We wait for the tide.'],
  tr: ['Son vapur gün batarken kalkıyor.', 'Işığı gördün mü?', 'Suların yükselmesini bekliyoruz.'],
};
const CUE_DURATION_SEC = 4;
const CUE_COUNT = 240;

const RELEASE_SOURCES = ['1080p.WEB', '720p.HDTV', 'BluRay.x264', '2160p', 'WEB.x265', 'DVDRip'];
// English has more results than one page holds.
const RELEASE_COUNTS = [
  ['en', 60],
  ['tr', 12],
] as const;

function createFeature(name: string, tmdbRecords: TitleRecord[]): Feature {
  const { title } = cleanTitle(name);
  return { title, tmdbId: tmdbRecords.find((record) => record.title.en === title)?.id };
}

const FEATURES: Feature[] = [
  ...DEMO_MOVIES.map(({ name }) => createFeature(name, MOVIE_RECORDS)),
  ...DEMO_SERIES.flatMap(({ name, episodes }) =>
    episodes.map(({ season, number }) => ({
      ...createFeature(name, SERIES_RECORDS),
      season,
      number,
    }))
  ),
];

function formatRelease({ title, season, number }: Feature, index: number): string {
  const episodeCode = season && `S0${season}E0${number}`;
  const source = RELEASE_SOURCES[index % RELEASE_SOURCES.length];
  const revision = Math.floor(index / RELEASE_SOURCES.length) + 1;
  const parts = [...title.split(' '), episodeCode, source, revision > 1 && `v${revision}`];
  return parts.filter(Boolean).join('.');
}

/** English and Turkish files for every movie and episode of the demo library. */
export const CATALOG_FILES: CatalogFile[] = FEATURES.flatMap((feature) =>
  RELEASE_COUNTS.flatMap(([language, length]) =>
    Array.from({ length }, (_, index) => ({
      ...feature,
      language,
      release: formatRelease(feature, index),
      downloadCount: Math.ceil(8412 / (index + 1) ** 1.5),
      isHearingImpaired: index % RELEASE_SOURCES.length === 2,
    }))
  )
).map((file, index) => ({ ...file, fileId: 500_001 + index }));

/** Each cue starts with its own time, which the demo videos also display. */
export function formatSrt({ language }: CatalogFile): string {
  const lines = CUE_LINES[language];
  return Array.from({ length: CUE_COUNT }, (_, index) => {
    const startSec = index * CUE_DURATION_SEC;
    const timing = [startSec, startSec + CUE_DURATION_SEC]
      .map((timeSec) => formatSrtTimestamp(timeSec * 1000))
      .join(' --> ');
    return `${index + 1}\n${timing}\n[${formatTimecode(startSec)}] ${lines[index % lines.length]}\n`;
  }).join('\n');
}
