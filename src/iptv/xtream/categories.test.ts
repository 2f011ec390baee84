import { createCategoryIndex } from './categories';

const PREVIOUS_CATEGORIES = [{ id: 'live:7', kind: 'live', name: 'Gece', isAdult: true }];

it.each([
  [1, true],
  ['1', true],
  ['0', false],
  ['None', false],
])("reads a category's is_adult=%j as %s", (flag, isAdult) => {
  const row = { category_id: 7, category_name: 'Gece', is_adult: flag };

  expect(createCategoryIndex('live').addCategoryRow(row).isAdult).toBe(isAdult);
});

it('keeps an item in its previous category when the provider omits that', () => {
  const index = createCategoryIndex('live', PREVIOUS_CATEGORIES);

  expect(index.getItemCategories({ category_id: '7' }).category).toMatchObject({
    name: 'Gece',
    isAdult: true,
  });
});

it('prefers a listed category to the previous one with its id', () => {
  const index = createCategoryIndex('live', PREVIOUS_CATEGORIES);

  index.addCategoryRow({ category_id: 7, category_name: 'Spor' });

  expect(index.getItemCategories({ category_id: '7' }).category.name).toBe('Spor');
});
