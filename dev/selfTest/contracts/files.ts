import type { FileLocation } from '~/services/files';

import { assertEqual, assertInRange } from '../assertions';
import { SkippedCheckError, type CheckContext, type Contract } from '../check';
import { createTemporaryLocation } from '../fixtures';

async function createFile(context: CheckContext, text: string): Promise<FileLocation> {
  const location = createTemporaryLocation(context, '.txt');
  await context.services.files.writeText(location, text);
  return location;
}

export const fileContract: Contract = {
  title: 'Files',
  checks: [
    {
      title: 'Writes UTF-8, and reads it in chunks',
      async run(context: CheckContext): Promise<void> {
        const location = await createFile(context, 'ağ');
        const chunks = [];

        for await (const chunk of context.services.files.readChunks(location, 2))
          chunks.push([...chunk]);

        assertEqual('chunks', chunks, [[0x61, 0xc4], [0x9f]]);
      },
    },
    {
      title: 'Ends a range at the end of the file',
      async run(context: CheckContext): Promise<void> {
        const location = await createFile(context, 'abc');

        const bytes = await context.services.files.readRange(location, 1, 10);

        assertEqual('bytes', [...bytes], [0x62, 0x63]);
      },
    },
    {
      title: 'Moves a file over an existing one',
      async run(context: CheckContext): Promise<void> {
        const { files } = context.services;
        const source = await createFile(context, 'newer');
        const destination = await createFile(context, 'old');

        await files.moveFile(source, destination);

        const sizes = [await files.getFileSize(source), await files.getFileSize(destination)];
        assertEqual('sizes', sizes, [0, 5]);
      },
    },
    {
      title: 'Lists a file until it is deleted',
      async run(context: CheckContext): Promise<void> {
        const { files } = context.services;
        const location = await createFile(context, 'abc');
        const isListed = async () =>
          (await files.listFileNames(location.directory)).includes(location.name);
        assertEqual('isListed', await isListed(), true);

        await files.deleteFile(location);

        assertEqual('isListed', await isListed(), false);
      },
    },
    {
      title: 'Reports the free disk space',
      async run({ services }: CheckContext): Promise<void> {
        const space = await services.files.getDiskSpace();
        if (!space) throw new SkippedCheckError('The system does not report it.');

        assertInRange('availableBytes', space.availableBytes, 1, space.totalBytes);
      },
    },
  ],
};
