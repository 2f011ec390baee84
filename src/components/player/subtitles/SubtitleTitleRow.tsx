import { useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { SubtitleSubject } from '~/services/subtitles';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { FormField } from '../../common/FormField';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';

type Props = {
  subject: SubtitleSubject;
  isCorrected: boolean;
  onSubmit: (title: string) => void;
};

const MAX_TITLE_LENGTH = 200;

/** Displays the searched title, or after a press a text field that edits it. */
export function SubtitleTitleRow({ subject: { title, episode }, isCorrected, onSubmit }: Props) {
  const { t } = useTranslator();
  const [draftTitle, setDraftTitle] = useState<string | null>(null);

  if (draftTitle !== null) {
    const submitDraft = () => {
      onSubmit(draftTitle.trim());
      setDraftTitle(null);
    };
    return (
      <View className="p-3">
        <FormField
          label={t('subtitles.titleField')}
          autoFocus
          autoCapitalize="words"
          returnKeyType="search"
          maxLength={MAX_TITLE_LENGTH}
          value={draftTitle}
          onChangeText={setDraftTitle}
          onSubmitEditing={submitDraft}
          accessory={
            <View className="-mr-3">
              <IconButton
                icon="search"
                label={t('subtitles.search')}
                color="primary"
                background="none"
                onPress={submitDraft}
              />
            </View>
          }
        />
      </View>
    );
  }

  const caption = joinCaption([
    t(isCorrected ? 'subtitles.corrected' : 'subtitles.detected'),
    episode && t('subtitles.episode', episode),
  ]);
  return (
    <AppPressable
      aria-label={t('subtitles.editTitle')}
      aria-valuetext={`${title}, ${caption}`}
      onPress={() => setDraftTitle(title)}
      className="min-h-[68px] flex-row items-center gap-3 px-4 py-3">
      <Icon name="film-outline" size={24} color="primary" />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {caption}
        </AppText>
      </View>
      <Icon name="pencil" size={18} color="textMuted" />
    </AppPressable>
  );
}
