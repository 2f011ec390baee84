// Gives tests the `.sql` imports that Babel's inline-import plugin gives the app.
exports.process = (source) => ({ code: `module.exports = ${JSON.stringify(source)};` });
