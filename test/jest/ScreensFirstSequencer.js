const path = require('node:path');

const { default: Sequencer } = require('@jest/test-sequencer');
const sortBy = require('lodash/sortBy');

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

/** Without a cache, Jest starts large files first. The screen files are the smallest and slowest. */
module.exports = class ScreensFirstSequencer extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), (test) => !test.path.startsWith(SCREENS_DIRECTORY));
  }
};
