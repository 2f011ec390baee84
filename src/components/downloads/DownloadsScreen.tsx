import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import noop from 'lodash/noop';
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDownloads } from '~/data/query.downloads';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';

import { createDownloadRows, type DownloadRow } from './downloadRows';
import { SavedMovieCard, SavedSeriesCard } from './SavedCards';
import { StorageSummary } from './StorageSummary';
import { TransferRow } from './TransferRow';
import { AppSwitch } from '../common/AppSwitch';
import { CompactButton } from '../common/CompactButton';
import { InlineNote } from '../common/InlineMessage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

const ROW_HEIGHT = 80;

export function DownloadsScreen() {
  const { t } = useTranslator();
  const { data: rows = [], status, refetch } = useDownloads(createDownloadRows);
  const [isEditing, setIsEditing] = useState(false);
  const { fontScale } = useWindowDimensions();
  const editIcon = isEditing ? 'checkmark' : 'create-outline';
  return (
    <Screen>
      <TitleBar title={t('downloads.title')}>
        {rows.length > 0 && (
          <CompactButton
            // With large text, the icon replaces the label, which would break the title.
            icon={fontScale > 1 ? editIcon : undefined}
            label={t(isEditing ? 'downloads.done' : 'downloads.edit')}
            variant={isEditing ? 'soft' : 'surface'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </TitleBar>
      {status === 'pending' && <RowSkeleton />}
      {status === 'error' && (
        <ScrollingStatus>
          <ReadError onRetry={refetch} />
        </ScrollingStatus>
      )}
      {status === 'success' &&
        (rows.length > 0 ? <DownloadList rows={rows} isEditing={isEditing} /> : <NoDownloads />)}
    </Screen>
  );
}

function DownloadList({ rows, isEditing }: { rows: DownloadRow[]; isEditing: boolean }) {
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const firstSeriesId = rows.find(({ type }) => type === 'series')?.id;

  const renderRow = useCallback(
    ({ item: row }: { item: DownloadRow }) => {
      switch (row.type) {
        case 'transfersHeading':
          return <TransfersHeading />;
        case 'savedHeading':
          return <SavedHeading />;
        case 'transfer':
          return <TransferRow download={row.download} isEditing={isEditing} />;
        case 'movie':
          return <SavedMovieCard download={row.download} isEditing={isEditing} />;
        case 'series':
          return (
            <SavedSeriesCard
              download={row.download}
              episodes={row.episodes}
              isEditing={isEditing}
              // Only the newest series starts expanded.
              isExpanded={toggledIds.includes(row.id) !== (row.id === firstSeriesId)}
              onToggle={() => setToggledIds(xor(toggledIds, [row.id]))}
            />
          );
      }
    },
    [isEditing, toggledIds, firstSeriesId]
  );

  return (
    <PagedList
      pages={{ items: rows, loadNextPage: noop }}
      horizontalPadding={16}
      estimatedItemSize={ROW_HEIGHT}
      renderItem={renderRow}
      extraData={renderRow}
      ListHeaderComponent={<StorageSummary />}
      ListFooterComponent={<MeteredSetting />}
    />
  );
}

function NoDownloads() {
  const { t } = useTranslator();
  return (
    <ScrollBody>
      <StorageSummary />
      <StatusMessage
        icon="download-outline"
        title={t('downloads.emptyTitle')}
        hint={t('downloads.emptyHint')}>
        <PillButton label={t('downloads.browse')} onPress={() => router.dismissTo('/movies')} />
      </StatusMessage>
      <MeteredSetting />
    </ScrollBody>
  );
}

function TransfersHeading() {
  const { t } = useTranslator();
  const { supportsBackground } = useServices().mediaTransfers;
  const allowsMetered = useValue(settingsStore$.allowsMeteredDownloads);
  const hasQueue = useDownloads((downloads) =>
    downloads.some(({ status }) => status === 'queued')
  ).data;
  const backgroundNote = allowsMetered ? 'keepOpenForNext' : 'keepOpenOnWifi';
  return (
    <View className="pb-1">
      <SectionHeading
        title={t('downloads.inProgress')}
        detail={allowsMetered ? undefined : t('downloads.wifiOnly')}
      />
      {hasQueue && (
        <InlineNote
          icon="phone-portrait-outline"
          message={t(`downloads.${supportsBackground ? backgroundNote : 'keepOpen'}`)}
        />
      )}
    </View>
  );
}

function SavedHeading() {
  const { t } = useTranslator();
  return <SectionHeading title={t('downloads.savedSection')} />;
}

function MeteredSetting() {
  const { t } = useTranslator();
  const allowsMetered = useValue(settingsStore$.allowsMeteredDownloads);
  return (
    <View className="pt-3">
      <ListSection>
        <ListRow icon="cellular-outline" title={t('downloads.allowMetered')}>
          <AppSwitch
            label={t('downloads.allowMetered')}
            value={allowsMetered}
            onChange={(value) => settingsStore$.allowsMeteredDownloads.set(value)}
          />
        </ListRow>
      </ListSection>
    </View>
  );
}
