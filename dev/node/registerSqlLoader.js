// Gives scripts under Node the `.sql` imports that Babel's inline-import plugin gives the app.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
