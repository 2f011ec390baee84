import { router } from 'expo-router';

import type { OwnList } from '~/db/user/ownChannels';
import { useTranslator } from '~/i18n/useTranslator';

import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { getAddChannelsHref } from '../navigation/hrefs';

export function OwnListEmpty({ list }: { list: OwnList }) {
  const { t } = useTranslator();
  if (list.listType === 'recent') {
    return (
      <ScrollingStatus>
        <StatusMessage
          icon="time-outline"
          title={t('lists.emptyRecentTitle')}
          hint={t('lists.emptyRecentHint')}
        />
      </ScrollingStatus>
    );
  }
  const isNamed = list.listId !== undefined;
  return (
    <ScrollingStatus>
      <StatusMessage
        icon={isNamed ? 'list' : 'heart-outline'}
        title={t(isNamed ? 'lists.emptyTitle' : 'lists.emptyFavoritesTitle')}
        hint={t('lists.emptyHint')}>
        <PillButton
          variant="soft"
          icon="add"
          label={t('lists.addChannels')}
          onPress={() => router.navigate(getAddChannelsHref(list.listId))}
        />
      </StatusMessage>
    </ScrollingStatus>
  );
}
