import countBy from 'lodash/countBy';

import { formatRegionCode } from '~/i18n/regionNames';
import { listCodes, type Category } from '~/parental/categories';

/**
 * Returns a function that gives one of `categories` its clean name. The name keeps its code where
 * several countries are visible, and its tags where only they distinguish it from another.
 */
export function createCategoryLabeler(categories: Category[]): (category: Category) => string {
  const visibleCodes = listCodes(categories.filter(({ hidden, code }) => !hidden && code !== null));
  const impliedCode = visibleCodes.length === 1 ? visibleCodes[0] : null;
  const getKey = ({ baseKey, code }: Category) => baseKey + (code ?? impliedCode);
  const countsByKey = countBy(categories, getKey);

  return (category) => {
    const { displayName, code, tags } = category;
    const isAmbiguous = countsByKey[getKey(category)] !== 1;
    const name = isAmbiguous && tags ? `${displayName} ${tags}` : displayName;
    const prefix = code === null || code === impliedCode ? null : formatRegionCode(code);
    return prefix === null || name.toUpperCase().split(' ').includes(prefix)
      ? name
      : `${prefix} · ${name}`;
  };
}
