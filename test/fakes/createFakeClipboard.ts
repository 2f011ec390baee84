export function createFakeClipboard() {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    async writeText(text) {
      clipboardText = text;
    },
  };
}
