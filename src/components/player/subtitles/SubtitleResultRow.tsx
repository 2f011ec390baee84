import { memo } from 'react';
import { View } from 'react-native';

import { SUBTITLE_LANGUAGE_NAMES } from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import type { SubtitleRow } from './subtitleRows';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Spinner } from '../../common/Spinner';
import { RowDivider } from '../panels/RowDivider';

type Props = {
  row: SubtitleRow;
  isFirst: boolean;
  isLast: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: (row: SubtitleRow) => void;
};

const STATUS_ICONS: Record<SubtitleRow['status'], IconName> = {
  available: 'arrow-down-circle-outline',
  saved: 'ellipse-outline',
  applied: 'checkmark-circle',
};

/** A release name has dots for spaces. A zero-width space lets a line break after each. */
function addBreakOpportunities(releaseName: string): string {
  return releaseName.replaceAll('.', '.\u200b');
}

export const SubtitleResultRow = memo(function SubtitleResultRow({
  row,
  isFirst,
  isLast,
  isBusy,
  isDisabled,
  onPress,
}: Props) {
  const { t, language: interfaceLanguage } = useTranslator();
  const { releaseName, language, downloadCount, isHearingImpaired, status } = row;
  const caption = joinCaption([
    language && SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage],
    downloadCount !== undefined && t('subtitles.downloadCount', { count: downloadCount }),
    isHearingImpaired && t('subtitles.hearingImpaired'),
    status !== 'available' && t(`subtitles.${status}`),
  ]);

  return (
    <View
      className={`bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <RowDivider />}
      <AppPressable
        aria-label={`${releaseName}, ${caption}`}
        aria-selected={status === 'applied'}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={() => onPress(row)}
        className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
        <View className="flex-1 gap-0.5">
          <AppText variant="label" numberOfLines={4}>
            {addBreakOpportunities(releaseName)}
          </AppText>
          <AppText variant="caption" color={status === 'applied' ? 'primary' : 'textMuted'}>
            {caption}
          </AppText>
        </View>
        {isBusy ? <Spinner /> : <Icon name={STATUS_ICONS[status]} size={26} color="primary" />}
      </AppPressable>
    </View>
  );
});
