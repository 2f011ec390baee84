/** Holds the next download whose URL ends with `urlSuffix`, after `skipCount` such downloads. */
export function stallNextDownload(files, urlSuffix = '', { skipCount = 0 } = {}) {
  const { downloadFile } = files;
  let matchCount = 0;
  const started = new Promise((onStart) => {
    files.downloadFile = async (request) => {
      if (request.url.endsWith(urlSuffix) && matchCount++ === skipCount) {
        await new Promise((resolve, reject) => {
          request.signal.addEventListener('abort', () => reject(new Error('signal is aborted')));
          onStart({ resolve, reject });
        });
      }
      return downloadFile(request);
    };
  });
  return {
    started,
    resume: async () => (await started).resolve(),
    fail: async () => (await started).reject(new Error('ECONNRESET')),
  };
}
