import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';

import { listFiles } from './subscription';

const JOURNAL_BYTES = 32 * 1024;

/** Replaces the content of the first file whose relative path starts with `pathPrefix`. */
export function rewriteFile(dataDirectory, pathPrefix, getContent) {
  const relativePath = listFiles(dataDirectory).find((name) => name.startsWith(pathPrefix));
  const filePath = path.join(dataDirectory, relativePath);
  writeFileSync(filePath, getContent(readFileSync(filePath)));
}

/** Returns services on which every write fails, until deleted files have freed `JOURNAL_BYTES`. */
export function createFullDiskServices({ sql, files, secrets }, dataDirectory) {
  const getUsedBytes = () =>
    sumBy(listFiles(dataDirectory), (name) => statSync(path.join(dataDirectory, name)).size);
  const capacityBytes = getUsedBytes();
  const isFull = () => getUsedBytes() + JOURNAL_BYTES > capacityBytes;

  const requireSpace =
    (write) =>
    (...inputs) =>
      isFull() ? Promise.reject(new Error('ENOSPC')) : write(...inputs);

  async function openConnection(location) {
    const connection = await sql.openConnection(location);
    async function runSql(execute) {
      await connection.executeScript(`PRAGMA query_only = ${isFull()}`);
      return execute().catch((error) => {
        throw error.code === 'SQLITE_READONLY' ? new Error('database or disk is full') : error;
      });
    }
    return {
      executeSql: (text, parameters) => runSql(() => connection.executeSql(text, parameters)),
      executeScript: (script) => runSql(() => connection.executeScript(script)),
      close: connection.close,
    };
  }

  return {
    sql: { openConnection },
    files: {
      ...files,
      downloadFile: requireSpace(files.downloadFile),
      writeText: requireSpace(files.writeText),
    },
    secrets: {
      ...secrets,
      setSecret: requireSpace(secrets.setSecret),
      deleteSecret: requireSpace(secrets.deleteSecret),
    },
  };
}
