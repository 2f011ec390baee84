import type { LiveChannel } from '~/db/catalog/items';
import { describeItem } from '~/db/user/itemTargets';
import type { NamedList } from '~/db/user/namedLists';
import { useTranslator } from '~/i18n/useTranslator';

import { useStartRemoval } from './FavoriteRemoval';
import { IconButton } from '../common/IconButton';

type Props = { channel: LiveChannel; namedList: NamedList | null; background: 'soft' | 'none' };

/** The `heart` icon means Favorites, so a named list has another icon. */
export function RemoveChannelButton({ channel, namedList, background }: Props) {
  const { t } = useTranslator();
  const startRemoval = useStartRemoval();
  return (
    <IconButton
      icon={namedList ? 'remove-circle-outline' : 'heart'}
      label={t(namedList ? 'lists.removeItem' : 'favorites.removeItem', { title: channel.name })}
      color="primary"
      background={background}
      onPress={() => startRemoval(describeItem(channel))}
    />
  );
}
