import { readFileSync } from 'node:fs';

import { listSuitePaths } from '../loadSuites';

// Android repeats each suite that mentions a platform, and of the others the tests with these titles.
const PLATFORM_PATTERN = /\bPlatform\b|[aA]ndroid/;
const TITLE_PATTERN = /acceptance check|lock rule/;

const { describe: describeAlways, it: itAlways } = globalThis;

function callWithGlobals(globals, callback) {
  const previousGlobals = { describe, it };
  Object.assign(globalThis, globals);
  callback();
  Object.assign(globalThis, previousGlobals);
}

/** Applies `wrapRegister` to a function such as `it`, and to its `each` form. */
function wrapGlobal(register, wrapRegister) {
  return Object.assign(wrapRegister(register), {
    each: (table) => wrapRegister(register.each(table)),
  });
}

const itIfTitled = wrapGlobal(itAlways, (register) => (title, ...inputs) => {
  if (TITLE_PATTERN.test(title)) register(title, ...inputs);
});

const describeIfTitled = wrapGlobal(describeAlways, (register) => (title, defineTests) => {
  if (TITLE_PATTERN.test(title)) {
    register(title, (...row) =>
      callWithGlobals({ describe: describeAlways, it: itAlways }, () => defineTests(...row))
    );
  } else if (TITLE_PATTERN.test(String(defineTests))) {
    register(title, defineTests);
  }
});

for (const suitePath of listSuitePaths(__dirname)) {
  const source = readFileSync(suitePath, 'utf8');
  const loadSuite = () => jest.requireActual(suitePath);
  if (PLATFORM_PATTERN.test(source)) loadSuite();
  else if (TITLE_PATTERN.test(source))
    callWithGlobals({ describe: describeIfTitled, it: itIfTitled }, loadSuite);
}
