import { useValue } from '@legendapp/state/react';
import pick from 'lodash/pick';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTitleDetails } from '~/data/query.details';
import { useSubtitleQuota } from '~/data/query.subtitles';
import {
  listSubtitleLanguages,
  SUBTITLE_LANGUAGE_NAMES,
  type SubtitleLanguage,
} from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaybackContent } from '~/playback/playbackItem';
import type { SubtitleSubject } from '~/services/subtitles';
import { subtitleStore$ } from '~/store/store-subtitles';

import { SubtitleResults } from './SubtitleResults';
import { SubtitleTitleRow } from './SubtitleTitleRow';
import { getSubtitleTarget } from './useSubtitleTarget';
import { ListRow } from '../../common/ListRow';
import { ListSection } from '../../common/ListSection';
import { ReadError } from '../../common/ReadError';
import { ScrollingStatus } from '../../common/ScrollingStatus';
import { RowSkeleton } from '../../common/Skeleton';
import { TitleBar } from '../../common/TitleBar';
import { useHardwareBack } from '../../common/useHardwareBack';
import { SubtitleSignInForm } from '../../subtitles/SubtitleSignInForm';
import { ChoiceCard } from '../panels/ChoiceCard';
import { ChoiceRow } from '../panels/ChoiceRow';

type TitleContent = Extract<PlaybackContent, { kind: 'movie' | 'episode' }>;

function useDetectedSubject(content: TitleContent): SubtitleSubject {
  const item = content.kind === 'movie' ? content.movie : content.series;
  const { tmdbId, details } = useTitleDetails(item);
  return {
    title: item.cleanName,
    year: item.year ?? details?.year ?? null,
    tmdbId,
    episode: content.kind === 'episode' ? pick(content.episode, ['season', 'number']) : null,
  };
}

/** The body of the Player's sheet. Its page and its typed text stay when the next episode starts. */
export function OnlineSubtitlesPanel({ content }: { content: TitleContent }) {
  const { data: quota, isPending, refetch } = useSubtitleQuota();
  const detectedSubject = useDetectedSubject(content);
  const { t, language: interfaceLanguage } = useTranslator();
  const language = useValue(subtitleStore$.language) ?? interfaceLanguage;
  const [page, setPage] = useState<'results' | 'language' | 'signIn'>('results');
  const [title, setTitle] = useState(detectedSubject.title);
  const isCorrected = title !== detectedSubject.title;
  const subject = isCorrected ? { ...detectedSubject, title, tmdbId: null } : detectedSubject;
  const showResults = () => setPage('results');

  if (isPending) return <RowSkeleton />;
  if (!quota)
    return (
      <ScrollingStatus>
        <ReadError onRetry={refetch} />
      </ScrollingStatus>
    );

  if (page === 'language')
    return (
      <SubtitlePanelPage title={t('subtitles.language')} onBack={showResults}>
        <SubtitleLanguageList
          selectedLanguage={language}
          onSelect={(selectedLanguage) => {
            subtitleStore$.language.set(selectedLanguage);
            showResults();
          }}
        />
      </SubtitlePanelPage>
    );

  if (page === 'signIn' && !quota.signedIn)
    return (
      <SubtitlePanelPage title={t('subtitles.serviceName')} onBack={showResults}>
        <SubtitleSignInForm />
      </SubtitlePanelPage>
    );

  return (
    <SubtitleResults
      target={getSubtitleTarget(content)}
      subject={subject}
      language={language}
      quota={quota}
      onSignInPress={() => setPage('signIn')}>
      <ListSection>
        <SubtitleTitleRow
          subject={subject}
          isCorrected={isCorrected}
          onSubmit={(typedTitle) => setTitle(typedTitle || detectedSubject.title)}
        />
        <ListRow
          icon="language-outline"
          title={t('subtitles.language')}
          value={SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage]}
          onPress={() => setPage('language')}
        />
      </ListSection>
    </SubtitleResults>
  );
}

type SubtitlePanelPageProps = { title: string; onBack: () => void; children: ReactNode };

/** A page that replaces the results inside the panel. */
function SubtitlePanelPage({ title, onBack, children }: SubtitlePanelPageProps) {
  useHardwareBack(onBack);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
      <TitleBar title={title} onLeadingPress={onBack} />
      <View className="gap-4 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}

type SubtitleLanguageListProps = {
  selectedLanguage: SubtitleLanguage;
  onSelect: (language: SubtitleLanguage) => void;
};

function SubtitleLanguageList({ selectedLanguage, onSelect }: SubtitleLanguageListProps) {
  const { t, language: interfaceLanguage } = useTranslator();
  return (
    <ChoiceCard label={t('subtitles.language')}>
      {listSubtitleLanguages(interfaceLanguage).map((language) => (
        <ChoiceRow
          key={language}
          label={SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage]}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </ChoiceCard>
  );
}
