import path from 'node:path';

import cors from 'cors';
import express, { Router, type Request } from 'express';
import pick from 'lodash/pick';
import type { Language } from '~/i18n/types';
import { getSearchWords, toSearchText } from '~/iptv/searchText';
import type { TmdbType } from '~/services/tmdb';

import { STAND_IN_TMDB_API_KEY } from './createStandInTmdbClient';
import {
  formatAppendedResources,
  formatCombinedCredits,
  formatDetails,
  formatPerson,
  formatSeason,
  formatTitleList,
  formatTranslations,
  RECORDS_BY_TYPE,
} from './formatResponses';
import { PEOPLE } from './people';
import type { TitleRecord } from './records';
import { startServer, type ListenOptions, type RunningServer } from '../node/startServer';

const INVALID_KEY_BODY = { success: false, status_code: 7, status_message: 'Invalid API key.' };
const NOT_FOUND_BODY = { success: false, status_code: 34, status_message: 'Resource not found.' };

function getLanguage({ query }: Request): Language {
  return query.language === 'tr-TR' ? 'tr' : 'en';
}

function searchRecords(type: TmdbType, { query }: Request): TitleRecord[] {
  const year = type === 'movie' ? query.primary_release_year : query.first_air_date_year;
  const queryWords = getSearchWords(String(query.query));
  return RECORDS_BY_TYPE[type].filter(
    ({ title, releaseDate }) =>
      releaseDate.startsWith(String(year ?? '')) &&
      Object.values(title)
        .map(getSearchWords)
        .some((titleWords) => queryWords.every((word) => titleWords.includes(word)))
  );
}

function createTypeRouter(type: TmdbType): Router {
  const findRecord = (tmdbId: string) =>
    RECORDS_BY_TYPE[type].find(({ id }) => id === Number(tmdbId));

  const recordRouter = Router()
    .get('/:id', (request, response, next) => {
      const record = findRecord(request.params.id);
      if (!record) return next();
      const language = getLanguage(request);
      const resourceNames = String(request.query.append_to_response).split(',');
      const videoLanguages = String(request.query.include_video_language ?? language).split(',');
      response.json({
        ...formatDetails(type, record, language),
        ...pick(formatAppendedResources(type, record, language, videoLanguages), resourceNames),
      });
    })
    .get('/:id/translations', (request, response, next) => {
      const record = findRecord(request.params.id);
      if (!record) return next();
      response.json(formatTranslations(type, record));
    })
    .get('/:id/season/:season', (request, response, next) => {
      const record = findRecord(request.params.id);
      const body =
        record && formatSeason(record, Number(request.params.season), getLanguage(request));
      if (!body) return next();
      response.json(body);
    });

  return Router()
    .get(`/search/${type}`, (request, response) => {
      response.json(formatTitleList(type, searchRecords(type, request), getLanguage(request)));
    })
    .use(`/${type}`, recordRouter);
}

function createPersonRouter(): Router {
  return Router()
    .get('/search/person', ({ query }, response) => {
      const text = toSearchText(String(query.query));
      response.json({
        page: 1,
        results: PEOPLE.filter(({ name }) => toSearchText(name).includes(text)),
      });
    })
    .get('/person/:id', (request, response, next) => {
      const person = PEOPLE.find(({ id }) => id === Number(request.params.id));
      if (!person) return next();
      const language = getLanguage(request);
      const resources = { combined_credits: formatCombinedCredits(language) };
      const resourceNames = String(request.query.append_to_response).split(',');
      response.json({ ...formatPerson(person, language), ...pick(resources, resourceNames) });
    });
}

/** Serves TMDB's API under `/3` and its images under `/t/p`, for the demo playlist's titles. */
export function startTmdbServer(options?: ListenOptions): Promise<RunningServer> {
  const app = express()
    .use(cors())
    .use('/t/p/:size', express.static(path.join(__dirname, '../artwork'), { maxAge: '1d' }))
    .use((request, response, next) => {
      if (request.query.api_key === STAND_IN_TMDB_API_KEY) next();
      else response.status(401).json(INVALID_KEY_BODY);
    })
    .use('/3', createTypeRouter('movie'), createTypeRouter('tv'), createPersonRouter())
    .use((_request, response) => response.status(404).json(NOT_FOUND_BODY));
  return startServer(app, options);
}
