import { observable } from '@legendapp/state';
import * as fc from 'fast-check';
import range from 'lodash/range';

import { listItemPage } from '~/db/catalog/itemPages';

import { openCatalog, updateCategories } from './categories';
import { createLockPolicy } from './lockPolicy';
import { createRandom } from '../../dev/provider/random';
import { importApiRows } from '../../test/importApiRows';
import { importGroups } from '../../test/importGroups';
import { INITIAL_ROWS, providerHistories } from '../../test/providerMutations';

const REFRESH_COUNT = 10;
const MUTATIONS_PER_REFRESH = 3;
const TOPICS = ['Kids', 'News', 'Sports', 'Boxing', 'Music', 'XXX'];
const STYLES = [
  (topic) => topic,
  (topic) => topic.toUpperCase(),
  (topic) => `TR | ${topic}`,
  (topic) => `DE: ${topic}`,
  (topic) => `┃TR┃ ${topic} ᴴᴰ`,
];

/** Each changes `groups` in place. None moves a channel to a group that exists. */
const MUTATIONS = [
  function restyleName({ group, random }) {
    group.style = random.pickItem(STYLES);
  },
  function replaceTopic({ group, newTopic }) {
    group.topics.unshift(newTopic);
  },
  function restoreTopic({ group }) {
    group.topics.reverse();
  },
  function renumberGroups({ groups }) {
    groups.push(groups.shift());
  },
  function toggleOutage({ group }) {
    group.isOmitted = !group.isOmitted;
  },
  function moveChannelToNewGroup({ group, groups, newTopic }) {
    if (group.channels.length > 1) groups.unshift(createGroup(newTopic, [group.channels.pop()]));
  },
  function copyChannelToNewGroup({ group, groups, newTopic }) {
    groups.unshift({ ...createGroup(newTopic, [group.channels[0]]), isCopy: true });
  },
];

const createGroup = (topic, channels) => ({ topics: [topic], channels, style: STYLES[0] });
const getGroupName = ({ style, topics }) => style(topics[0]);

function formatGroups(groups) {
  const listedGroups = groups.filter(({ isOmitted }) => !isOmitted);
  return {
    ...Object.fromEntries(listedGroups.map((group) => [getGroupName(group), group.channels])),
    General: ['Kuzey'],
  };
}

describe.each(['m3u', 'api'])('random changes to an %s playlist between reviews', (type) => {
  it.each(range(1, 4))('open no locked stream, with seed %d', async (seed) => {
    const random = createRandom(seed * 7919);
    const groups = TOPICS.map((topic, index) =>
      createGroup(
        topic,
        range(3).map((number) => `Channel ${index + 1}${number}`)
      )
    );
    const library = await importGroups(type, formatGroups(groups));
    const lockedChannels = new Set(groups.at(-1).channels);
    let topicCount = 0;

    for (let refreshIndex = 0; refreshIndex < REFRESH_COUNT; refreshIndex++) {
      // The guardian locks one group, and opens those that cannot have a locked channel.
      const listedGroups = groups.filter(({ isOmitted, isCopy }) => !isOmitted && !isCopy);
      if (refreshIndex % 3 === 0 && listedGroups.length > 0) {
        const group = random.pickItem(listedGroups);
        await library.updateGroup(getGroupName(group), { locked: true });
        group.channels.forEach((name) => lockedChannels.add(name));
      }
      for (const group of listedGroups) {
        if (!group.channels.some((name) => lockedChannels.has(name)))
          await library.updateGroup(getGroupName(group), { needsReview: false });
      }

      for (let mutationIndex = 0; mutationIndex < MUTATIONS_PER_REFRESH; mutationIndex++) {
        const group = random.pickItem(groups);
        random.pickItem(MUTATIONS)({ group, groups, random, newTopic: `Topic ${++topicCount}` });
      }
      await library.refreshGroups(formatGroups(groups));

      const openChannels = await library.listChannels();
      expect(openChannels).toContain('Kuzey');
      expect(openChannels.filter((name) => lockedChannels.has(name))).toEqual([]);
    }
  });
});

it('lists only the categories that were open, through renames, moves, outages and purges', async () => {
  const policy = createLockPolicy(observable(true));
  const openGroupPatterns = { live: /News|Kids/, movie: /Drama/ };

  const property = fc.asyncProperty(providerHistories, async (refreshes) => {
    const library = await importApiRows(INITIAL_ROWS);
    const { storage, playlistId } = library;
    const { categories } = await openCatalog(storage, playlistId);
    const lockedIds = categories
      .filter(({ name }) => /Sports|Horror/.test(name))
      .map(({ id }) => id);
    await updateCategories(storage, playlistId, lockedIds, { locked: true });

    for (const { rows, isPurged } of refreshes) {
      if (isPurged) await library.purgeCatalog();
      await library.refreshRows(rows);

      const scope = await policy.openScope(storage, playlistId);
      for (const [kind, pattern] of Object.entries(openGroupPatterns)) {
        const { items } = await listItemPage(scope, { kind, categoryId: null }, null);
        expect(items.filter(({ categoryName }) => !pattern.test(categoryName))).toEqual([]);
      }
    }
  });

  await fc.assert(property, { seed: 15, numRuns: 10 });
});
