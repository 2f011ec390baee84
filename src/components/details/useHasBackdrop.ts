import { useState } from 'react';

import type { DetailsState } from '~/data/query.details';

/**
 * False for a title that is known to have no details when its screen opens. The value never changes
 * afterwards, because a change of layout would move Play just before a tap.
 */
export function useHasBackdrop({ details, isLoading }: DetailsState): boolean {
  const [hasBackdrop] = useState(details !== null || isLoading);
  return hasBackdrop;
}
