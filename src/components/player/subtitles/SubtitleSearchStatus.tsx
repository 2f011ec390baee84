import { View } from 'react-native';

import type { SubtitleSearch } from '~/data/query.subtitles';
import { useTranslator } from '~/i18n/useTranslator';

import { SubtitleNotice } from './SubtitleNotice';
import { PillButton } from '../../common/PillButton';
import { Spinner } from '../../common/Spinner';
import { describeSubtitleError } from '../../subtitles/describeSubtitleError';

type Props = { search: SubtitleSearch; isConnected: boolean };

/** The offline, loading, error or empty state below the results. */
export function SubtitleSearchStatus({ search, isConnected }: Props) {
  const { t } = useTranslator();

  if (!isConnected)
    return (
      <SubtitleNotice
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        hint={t('subtitles.offlineHint')}
      />
    );

  if (search.isLoading)
    return (
      <View className="py-8">
        <Spinner />
      </View>
    );

  if (search.error)
    return (
      <SubtitleNotice
        icon="alert-circle-outline"
        tone="danger"
        title={t('subtitles.searchFailedTitle')}
        hint={describeSubtitleError(t, search.error)}>
        <PillButton icon="refresh" label={t('common.retry')} onPress={search.retry} />
      </SubtitleNotice>
    );

  if (search.totalCount !== 0) return null;
  return (
    <SubtitleNotice
      icon="search"
      tone="primary"
      title={t('subtitles.emptyTitle')}
      hint={t('subtitles.emptyHint')}
    />
  );
}
