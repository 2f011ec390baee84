import { selectionAsync } from 'expo-haptics';
import sortBy from 'lodash/sortBy';
import { ScrollView, View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { getQualityRank } from '~/playback/channelVersions';
import { getCurrentVersion, getLiveChannel } from '~/playback/playbackState';
import { joinCaption } from '~/utils/text';

import { ChoiceCard } from './ChoiceCard';
import { PanelSection } from './PanelSection';
import { PlayerPanel } from './PlayerPanel';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { useChannelChoices } from '../useChannelChoices';

export function QualityPanel() {
  const translator = useTranslator();
  const { t } = translator;
  const { chooseVersion } = useChannelChoices();
  const channel = usePlayback(getLiveChannel);
  const streams = usePlayback((state) => state.item?.streams);
  const chosenVersionId = usePlayback((state) => state.chosenVersionId);
  const playingVersion = usePlayback(
    (state) => state.status === 'started' && getCurrentVersion(state)
  );
  const versions = sortBy(
    streams?.flatMap(({ version, hasDrm }) => (version && !hasDrm ? version : [])),
    [({ isBackup }) => isBackup, (version) => -getQualityRank(version)]
  );

  const title = (
    <View className="flex-1">
      <AppText role="heading" variant="section">
        {t('player.quality')}
      </AppText>
      <AppText variant="secondary" color="textMuted" numberOfLines={1}>
        {channel?.name}
      </AppText>
    </View>
  );
  return (
    <PlayerPanel name="quality" title={title}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-4">
        <ChoiceCard label={t('player.quality')}>
          <QualityRow
            label={t('player.automaticQuality')}
            description={t('player.automaticQualityHint')}
            isSelected={!versions.some(({ id }) => id === chosenVersionId)}
            onPress={() => chooseVersion(null)}
          />
        </ChoiceCard>
        <PanelSection title={t('player.providerVersions')} hint={t('player.qualityHint')}>
          <ChoiceCard label={t('player.providerVersions')}>
            {versions.map((version) => (
              <QualityRow
                key={version.id}
                label={getVersionLabel(translator, version)}
                description={version.providerName}
                isSelected={version.id === chosenVersionId}
                isPlaying={version === playingVersion}
                onPress={() => chooseVersion(version)}
              />
            ))}
          </ChoiceCard>
        </PanelSection>
      </ScrollView>
    </PlayerPanel>
  );
}

function getVersionLabel({ t }: Translator, { isBackup, quality, label }: LiveChannel): string {
  return isBackup ? t('player.backupVersion') : (quality ?? label ?? t('player.standardVersion'));
}

type QualityRowProps = {
  label: string;
  description: string;
  isSelected: boolean;
  isPlaying?: boolean;
  onPress: () => void;
};

function QualityRow({ label, description, isSelected, isPlaying, onPress }: QualityRowProps) {
  const { t } = useTranslator();
  return (
    <AppPressable
      role="radio"
      aria-label={joinCaption([label, description, isPlaying && t('player.playingVersion')])}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className={`min-h-[60px] flex-row items-center gap-2 px-4 py-2 ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}>
      <View className="flex-1">
        <AppText variant="rowTitle" color={isSelected ? 'primary' : 'text'}>
          {label}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {description}
        </AppText>
      </View>
      {isPlaying && (
        <View className="flex-row items-center gap-1">
          <Icon name="volume-high" size={16} color="primary" />
          <AppText variant="label" color="primary">
            {t('player.playingVersion')}
          </AppText>
        </View>
      )}
      {isSelected && <Icon name="checkmark" color="primary" />}
    </AppPressable>
  );
}
