import * as fc from 'fast-check';

// An item's `code`, `title` and `year` identify it. The provider changes everything else.
const ITEMS = [
  { kind: 'live', title: 'Kanal 1', code: 'TR', group: 'News' },
  { kind: 'live', title: 'Kanal 1', code: 'DE', group: 'News' },
  { kind: 'live', title: 'Kuzey', group: 'News' },
  { kind: 'live', title: 'Volta 1', group: 'Sports' },
  { kind: 'live', title: 'Volta 2', group: 'Sports' },
  { kind: 'live', title: 'Pofuduk', group: 'Kids' },
  { kind: 'live', title: 'Gece', group: 'Adult' },
  { kind: 'movie', title: 'Kum', year: 1984, group: 'Drama' },
  { kind: 'movie', title: 'Kum', year: 2021, group: 'Drama' },
  { kind: 'movie', title: 'Liman', group: 'Drama' },
  { kind: 'movie', title: 'Liman 2', group: 'Horror' },
].map((item, index) => ({ ...item, index, id: index + 1 }));

const GROUP_NAMES = ['News', 'Sports', 'Kids', 'Adult', 'Drama', 'Horror', 'Popular', 'Archive'];
const INITIAL_STATE = { items: ITEMS, groupFormats: {}, groupIdOffset: 0, omittedIndexes: [] };

const itemIndexes = fc.subarray(ITEMS.map(({ index }) => index));
const groupNames = fc.constantFrom(...GROUP_NAMES);
const offsets = fc.integer({ min: 1, max: 3 });

function changeItems(state, indexes, getChanges) {
  const items = state.items.map((item) =>
    indexes.includes(item.index) ? { ...item, ...getChanges(item) } : item
  );
  return { ...state, items };
}

const MUTATIONS = {
  renameItems: {
    parameters: { indexes: itemIndexes, tag: fc.constantFrom('', ' HD', ' (1080p)', ' 4K') },
    apply: (state, { indexes, tag }) => changeItems(state, indexes, () => ({ tag })),
  },
  qualifyItems: {
    parameters: { indexes: itemIndexes },
    apply: (state, { indexes }) =>
      changeItems(state, indexes, ({ kind, code = 'TR', year = 2020 }) =>
        kind === 'live' ? { code } : { year }
      ),
  },
  renumberItems: {
    parameters: { offset: offsets },
    apply: (state, { offset }) => ({
      ...state,
      items: state.items.map((item) => ({ ...item, id: item.id + offset })),
    }),
  },
  moveItems: {
    parameters: { indexes: itemIndexes, group: groupNames },
    apply: (state, { indexes, group }) => changeItems(state, indexes, () => ({ group })),
  },
  omitItems: {
    parameters: {
      indexes: fc.subarray(
        ITEMS.map(({ index }) => index),
        { maxLength: 3 }
      ),
    },
    apply: (state, { indexes }) => ({ ...state, omittedIndexes: indexes }),
  },
  renameGroups: {
    parameters: {
      groups: fc.subarray(GROUP_NAMES),
      format: fc.constantFrom('%', 'TR | %', '% HD', '% Plus'),
    },
    apply: (state, { groups, format }) => ({
      ...state,
      groupFormats: {
        ...state.groupFormats,
        ...Object.fromEntries(groups.map((group) => [group, format])),
      },
    }),
  },
  renumberGroups: {
    parameters: { offset: offsets },
    apply: (state, { offset }) => ({ ...state, groupIdOffset: state.groupIdOffset + offset }),
  },
};

const mutations = fc.oneof(
  ...Object.entries(MUTATIONS).map(([type, { parameters }]) =>
    fc.record({ type: fc.constant(type), ...parameters })
  )
);

function createRows({ items, groupFormats, groupIdOffset, omittedIndexes }) {
  return items
    .filter(({ index }) => !omittedIndexes.includes(index))
    .map(({ index, id, kind, title, code, year, tag = '', group }) => ({
      id,
      kind,
      name: `${code ? `${code}: ` : ''}${title}${year ? ` (${year})` : ''}${tag}`,
      group: (groupFormats[group] ?? '%').replace('%', group),
      groupId: GROUP_NAMES.indexOf(group) + groupIdOffset + 1,
      stream_icon: `http://tv.example/${index}.png`,
    }));
}

/** Rows for `importApiRows`. A row's `stream_icon` identifies its item through every mutation. */
export const INITIAL_ROWS = createRows(INITIAL_STATE);

/** Generates the `{ rows, isPurged }` of a few refreshes. An omission lasts for one of them. */
export const providerHistories = fc
  .array(
    fc.record({
      changes: fc.array(mutations, { minLength: 1, maxLength: 5 }),
      isPurged: fc.boolean(),
    }),
    { minLength: 2, maxLength: 4 }
  )
  .map((refreshes) => {
    let state = INITIAL_STATE;
    return refreshes.map(({ changes, isPurged }) => {
      state = { ...state, omittedIndexes: [] };
      for (const change of changes) state = MUTATIONS[change.type].apply(state, change);
      return { rows: createRows(state), isPurged };
    });
  });
