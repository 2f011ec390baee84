import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { useIsCompactHeight } from '../common/useTextScaleLayout';

// On a shorter window, the icons would push the stages out of view.
const MIN_ICON_WINDOW_HEIGHT = 720;

/** Displays the running counts of an import, and keeps the screen awake meanwhile. */
export function ImportCounts({ counts }: { counts: CatalogCounts }) {
  const { t, formatNumber } = useTranslator();
  const itemCount = getTotalItemCount(counts);
  const isCompact = useIsCompactHeight(MIN_ICON_WINDOW_HEIGHT);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View className={isCompact ? 'gap-4' : 'gap-7 pt-6'}>
      <View accessible className="items-center">
        {!isCompact && <IconBadge icon="cloud-download-outline" />}
        <AppText variant="counter">{formatNumber(itemCount)}</AppText>
        <AppText color="textMuted">{t('loading.itemsFound', { count: itemCount })}</AppText>
      </View>
      <View className="flex-row gap-3">
        <CountTile icon="tv-outline" label={t('loading.channels')} count={counts.live} />
        <CountTile icon="film-outline" label={t('loading.movies')} count={counts.movie} />
        <CountTile
          icon="albums-outline"
          label={t(counts.episode > 0 ? 'loading.episodes' : 'loading.series')}
          count={counts.episode || counts.series}
        />
      </View>
    </View>
  );
}

function CountTile({ icon, label, count }: { icon: IconName; label: string; count: number }) {
  const { formatNumber } = useTranslator();
  const isCompact = useIsCompactHeight(MIN_ICON_WINDOW_HEIGHT);
  return (
    <View
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      className="flex-1 items-center gap-1 rounded-card bg-surface px-1 py-3">
      {!isCompact && <Icon name={icon} size={22} color="primary" />}
      <AppText variant="headline" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
