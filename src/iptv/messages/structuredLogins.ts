import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { findLabelField } from './labelledValues';

const JSON_OBJECT_PATTERN = /\{\s*"[^]*\}/;
const QUERY_PATTERN = /(?<!\S)[?&]?((?:username=\S*&password|password=\S*&username)=\S+)/gi;
const PARAMETER_SEPARATOR_PATTERN = /&(?=\w+=)/;
const CELL_SEPARATOR_PATTERN = / *[\t|│;,] *| {2,}/;
const TABLE_RULE_PATTERN = /^[\s|:+=\u2500-\u257f-]*$/;

/** Rewrites a JSON object, a query without a URL, and a table as `label: value` lines. */
export function convertToLabelledLines(text: string): string {
  return convertTable(
    text
      .replace(JSON_OBJECT_PATTERN, convertJson)
      .replace(QUERY_PATTERN, (_, query: string) => convertQuery(query))
  );
}

function convertJson(json: string): string {
  const value = attempt((): unknown => JSON.parse(json));
  return isError(value) ? json : `\n${listJsonLines('', value).join('\n')}\n`;
}

function listJsonLines(key: string, value: unknown): string[] {
  if (!value) return [];
  if (typeof value === 'string' || typeof value === 'number') return [`${key}: ${value}`];
  return Object.entries(value).flatMap(([childKey, child]) => listJsonLines(childKey, child));
}

function convertQuery(query: string): string {
  const lines = `\n${query.split(PARAMETER_SEPARATOR_PATTERN).join('\n')}\n`;
  const decodedLines = attempt(() => decodeURIComponent(lines));
  return isError(decodedLines) ? lines : decodedLines;
}

/** Drops a heading row that does not match the next row, so that no heading is read as a value. */
function convertTable(text: string): string {
  const lines = text.split('\n').filter((line) => !TABLE_RULE_PATTERN.test(line));
  const headingIndex = lines.findIndex(isHeadingRow);
  if (headingIndex < 0) return text;

  const [headings = [], values = []] = lines.slice(headingIndex, headingIndex + 2).map(listCells);
  if (values.length !== headings.length || values.some((value) => /:(?: |$)/.test(value))) {
    lines.splice(headingIndex, 1);
  } else {
    const labelledLines = values.map((value, index) => value && `${headings[index]}: ${value}`);
    lines.splice(headingIndex, 2, ...labelledLines);
  }
  return lines.join('\n');
}

function isHeadingRow(line: string): boolean {
  const fields = listCells(line).map(findLabelField);
  const usernameIndex = fields.indexOf('username');
  return !line.includes(':') && usernameIndex >= 0 && fields[usernameIndex + 1] === 'password';
}

function listCells(line: string): string[] {
  const row = line.trim();
  return row.split(CELL_SEPARATOR_PATTERN.test(row) ? CELL_SEPARATOR_PATTERN : ' ');
}
