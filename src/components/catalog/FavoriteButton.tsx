import type { ComponentProps } from 'react';

import type { ItemTarget } from '~/db/user/itemTargets';

import { useFavoriteToggle } from './useFavoriteToggle';
import { IconButton } from '../common/IconButton';

type Props = Pick<ComponentProps<typeof IconButton>, 'background'> & { target: ItemTarget };

export function FavoriteButton({ target, background }: Props) {
  const { isFavorite, actionLabel, toggleFavorite } = useFavoriteToggle(target);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={actionLabel}
      color={isFavorite ? 'primary' : 'text'}
      background={background}
      onPress={toggleFavorite}
    />
  );
}
