import { router } from 'expo-router';
import { View } from 'react-native';

import { useContinueWatching } from '~/data/query.continueWatching';
import { useTranslator } from '~/i18n/useTranslator';

import { ContinueWatchingCard } from './ContinueWatchingCard';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';

/** Extends over its parent's screen margin of 16. Renders nothing when no title is in progress. */
export function ContinueWatchingRow({ kind }: { kind: 'movie' | 'series' }) {
  const { t } = useTranslator();
  const items = useContinueWatching(kind);
  if (items.length === 0) return null;
  return (
    <View className="-mx-4 pb-1">
      <AppPressable
        aria-label={t('details.continueWatching')}
        accessibilityHint={t('details.opensHistory')}
        onPress={() => router.navigate('/history')}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start px-4">
        <AppText variant="section" className="shrink">
          {t('details.continueWatching')}
        </AppText>
        <Icon name="chevron-forward" color="textMuted" />
      </AppPressable>
      <CardRow
        // The title that was played last moves to the front, so the row scrolls back to it.
        key={items[0]?.item.id}
        items={items}
        getKey={({ item }) => item.id}
        renderCard={(item) => <ContinueWatchingCard {...item} />}
      />
    </View>
  );
}
