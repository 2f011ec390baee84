import { describeImportFailure } from '~/i18n/describeImportFailure';
import { createTranslator } from '~/i18n/translator';
import { ImportError } from '~/utils/errors';

import { GuideImportError } from './importGuide';
import { inspectPlaylist } from './inspectPlaylist';
import { parseOptions, UsageError } from './options';

function describeError(error: unknown): { error: string; message: string } {
  if (error instanceof UsageError) return { error: 'invalid-format', message: error.message };
  if (error instanceof GuideImportError) return { error: error.code, message: error.message };
  if (!(error instanceof ImportError)) throw error;
  return {
    error: error.code,
    message: describeImportFailure(createTranslator('en'), error.failure).title,
  };
}

async function main(): Promise<void> {
  try {
    console.log(
      JSON.stringify(await inspectPlaylist(parseOptions(process.argv.slice(2))), null, 2)
    );
  } catch (error) {
    console.log(JSON.stringify(describeError(error)));
    process.exitCode = 1;
  }
}

void main();
