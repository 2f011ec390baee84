import { createChannel, createStream, loadItem, startItem } from '../../test/playbackDriver';

const ALL_LABELS = ['SD', '4K', 'HD', 'FHD'];

/** A label is a quality, `Untagged`, or a quality followed by ` backup`. It is also the URI. */
function createVersions(labels, overrides) {
  const streams = labels.map((label) => {
    const [quality, backup] = label.split(' ');
    const version = {
      id: label,
      label,
      quality: label === 'Untagged' ? null : quality,
      isBackup: !!backup,
    };
    return createStream(label, { version });
  });
  return { ...createChannel(), streams, ...overrides };
}

const listUris = ({ connections }) => connections.map(({ uri }) => uri);

function setNetwork(driver, network) {
  driver.dispatch({ type: 'network-changed', isOnline: true, isMetered: false, ...network });
  driver.advanceTime(300);
}

function stallRepeatedly(driver, { stallCount, intervalSec = 10 }) {
  for (let index = 0; index < stallCount; index++) {
    driver.playSeconds(intervalSec);
    driver.advanceTime(3000);
    if (driver.state.status !== 'started') driver.startStream();
  }
}

it.each([
  [ALL_LABELS, 'FHD'],
  [['4K', 'SD'], 'SD'],
  [['8K', '4K'], '4K'],
  [['SD', 'Untagged'], 'Untagged'],
  [['Untagged', 'HD'], 'HD'],
  [['HD backup', 'HD'], 'HD'],
])('of %j, opens %s', (labels, expectedUri) => {
  expect(listUris(loadItem(createVersions(labels)))).toEqual([expectedUri]);
});

describe('a metered connection', () => {
  it('opens HD', () => {
    const driver = loadItem(createChannel());
    setNetwork(driver, { isMetered: true });

    driver.dispatch({ type: 'load', item: createVersions(ALL_LABELS) });
    driver.advanceTime(300);

    expect(listUris(driver)).toEqual(['channel', 'HD']);
  });

  it('replaces a playing FHD version', () => {
    const driver = startItem(createVersions(ALL_LABELS));

    setNetwork(driver, { isMetered: true });

    expect(listUris(driver)).toEqual(['FHD', 'HD']);
  });

  it('continues in HD after an outage', () => {
    const driver = startItem(createVersions(ALL_LABELS));
    setNetwork(driver, { isOnline: false });
    driver.advanceTime(3000);

    setNetwork(driver, { isMetered: true });

    expect(listUris(driver)).toEqual(['FHD', 'HD']);
  });

  it('keeps a chosen version', () => {
    const driver = startItem(createVersions(ALL_LABELS, { chosenVersionId: '4K' }));

    setNetwork(driver, { isMetered: true });

    expect(listUris(driver)).toEqual(['4K']);
  });
});

describe('stalls', () => {
  it.each([
    [{ stallCount: 2 }, ['FHD']],
    [{ stallCount: 3 }, ['FHD', 'HD']],
    [{ stallCount: 12 }, ['FHD', 'HD', 'SD']],
    [{ stallCount: 6, intervalSec: 70 }, ['FHD']],
  ])('with %j open %j', (options, expectedUris) => {
    const driver = startItem(createVersions(ALL_LABELS));

    stallRepeatedly(driver, options);

    expect(listUris(driver)).toEqual(expectedUris);
  });

  it('keep a chosen version', () => {
    const driver = startItem(createVersions(ALL_LABELS, { chosenVersionId: 'FHD' }));

    stallRepeatedly(driver, { stallCount: 3 });

    expect(listUris(driver)).toEqual(['FHD']);
  });

  it('lead to another version after 14.6 s when every request hangs', () => {
    const driver = startItem(createVersions(ALL_LABELS));

    driver.advanceTime(20_000);

    expect(driver.connections.at(-1)).toMatchObject({ uri: 'HD', openedAtMs: 14_600 });
  });
});

it.each([
  ['SD', ['FHD', 'SD']],
  ['FHD', ['FHD']],
  [null, ['FHD']],
])('choosing versionId=%s while FHD plays opens %j', (versionId, expectedUris) => {
  const driver = startItem(createVersions(ALL_LABELS));

  driver.dispatch({ type: 'choose-version', versionId });
  driver.advanceTime(300);

  expect(listUris(driver)).toEqual(expectedUris);
});

it('reconnects to the playing version after a refresh has replaced the item', () => {
  const driver = startItem(createVersions(ALL_LABELS, { chosenVersionId: 'HD' }));
  driver.dispatch({ type: 'replace-item', item: createVersions(ALL_LABELS) });

  driver.emitEvent('failed');
  driver.advanceTime(300);

  expect(listUris(driver)).toEqual(['HD', 'HD']);
});
