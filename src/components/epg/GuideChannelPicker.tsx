import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import { useSaveGuideChoice } from '~/data/actions.epg';
import { useGuideCandidates } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import type { GuideCandidate } from '~/db/epg/guideChannels';
import { formatRegionCode } from '~/i18n/regionNames';
import { useTranslator } from '~/i18n/useTranslator';
import type { GuideChoice } from '~/iptv/xmltv/matchKeys';
import { joinCaption } from '~/utils/text';

import { formatTimeRange } from './formatGuideTime';
import { Badge } from '../catalog/ChannelBadges';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { Icon } from '../common/Icon';
import { InlineError, InlineNote } from '../common/InlineMessage';
import { ReadError } from '../common/ReadError';
import { RowSkeleton } from '../common/Skeleton';

type Props = { channel: LiveChannel; onSaved: () => void };

/** The content of the Guide's sheet and of the Player's panel. Its parent scrolls. */
export function GuideChannelPicker({ channel, onSaved }: Props) {
  const { t } = useTranslator();
  const [search, setSearch] = useState('');
  const { data, status, refetch } = useGuideCandidates(channel, search);
  const saveMutation = useSaveGuideChoice(channel);

  function saveChoice(choice: GuideChoice | null): void {
    void selectionAsync();
    saveMutation.mutate(choice, { onSuccess: () => onSaved() });
  }

  return (
    <>
      <DebouncedSearchField label={t('epg.searchChannels')} onSearch={setSearch} />
      {saveMutation.isError && <InlineError message={t('epg.choiceNotSaved')} />}
      {status === 'pending' && <RowSkeleton />}
      {status === 'error' && <ReadError onRetry={refetch} />}
      {data === null && <InlineNote icon="calendar-outline" message={t('epg.noGuideHint')} />}
      {data?.candidates.length === 0 && (
        <InlineNote
          icon="search"
          message={t(search === '' ? 'epg.noSuggestions' : 'epg.noChannelFound')}
        />
      )}
      {data && data.candidates.length > 0 && (
        <View className="gap-2">
          <AppText role="heading" variant="label" color="textMuted" className="px-4">
            {t(search === '' ? 'epg.suggestions' : 'epg.guideChannels')}
          </AppText>
          <View role="radiogroup" className="overflow-hidden rounded-card bg-surface">
            {data.candidates.map((candidate, index) => (
              <View key={candidate.position}>
                {index > 0 && <View className="ml-4 h-px bg-border" />}
                <CandidateRow
                  candidate={candidate}
                  onPress={() => saveChoice({ id: candidate.id, name: candidate.name })}
                />
              </View>
            ))}
          </View>
        </View>
      )}
      {data && search === '' && (
        <View role="radiogroup" className="gap-2">
          <ModeRow
            label={t('epg.automaticMatch')}
            value={data.automaticName ?? t('epg.noMatch')}
            isSelected={data.selection === 'automatic'}
            onPress={() => saveChoice(null)}
          />
          {(data.automaticName !== null || data.selection === 'none') && (
            <ModeRow
              label={t('epg.withoutGuide')}
              isSelected={data.selection === 'none'}
              onPress={() => saveChoice('none')}
            />
          )}
        </View>
      )}
    </>
  );
}

function CandidateRow({ candidate, onPress }: { candidate: GuideCandidate; onPress: () => void }) {
  const translator = useTranslator();
  const { name, country, currentProgramme, isChosen } = candidate;
  const countryCode = country && formatRegionCode(country);
  const nowPrefix = `${translator.t('epg.now')}: `;
  return (
    <AppPressable
      role="radio"
      aria-checked={isChosen}
      aria-label={joinCaption([
        name,
        countryCode,
        currentProgramme && nowPrefix + currentProgramme.title,
      ])}
      onPress={onPress}
      className="min-h-14 justify-center gap-0.5 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <AppText
          variant="rowTitle"
          color={isChosen ? 'primary' : 'text'}
          numberOfLines={2}
          className="shrink">
          {name}
        </AppText>
        {countryCode !== null && <Badge label={countryCode} />}
        {isChosen && (
          <View className="ml-auto">
            <Icon name="checkmark" color="primary" />
          </View>
        )}
      </View>
      {currentProgramme && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="secondary" color="textMuted" numberOfLines={2} className="shrink">
            {nowPrefix}
            <AppText variant="secondary">{currentProgramme.title}</AppText>
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatTimeRange(translator, currentProgramme)}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

type ModeRowProps = { label: string; value?: string; isSelected: boolean; onPress: () => void };

function ModeRow({ label, value, isSelected, onPress }: ModeRowProps) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption([label, value])}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-card px-4 py-2 ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="rowTitle" color={isSelected ? 'primary' : 'text'} className="shrink">
          {label}
        </AppText>
        <AppText variant="secondary" color="textMuted" className="shrink">
          {value}
        </AppText>
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </AppPressable>
  );
}
