import { randomUUID } from 'node:crypto';

import { readBackupFile } from './backupFiles';

it('refuses a file of more than 50 MB without reading it', async () => {
  const files = { getFileSize: async () => 50 * 1024 ** 2 + 1, deleteFile: async () => {} };

  await expect(readBackupFile(files, randomUUID())).rejects.toMatchObject({ code: 'too-large' });
});
