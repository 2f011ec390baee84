import type { Observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import type { LiveChannel } from '~/db/catalog/items';
import type { NamedList } from '~/db/user/namedLists';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { RemovableCard } from './FavoriteRemoval';
import { RemoveChannelButton } from './RemoveChannelButton';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useHasLargeText } from '../common/useTextScaleLayout';

type Props = {
  channel: LiveChannel;
  namedList: NamedList | null;
  index: number;
  rowCount: number;
  /** During a drag, the index at which each channel id is displayed. */
  dragIndexes$: Observable<Record<string, number>>;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** A row with a lower index must be inside a `Sortable.Grid`. The others have Move to top. */
export const MAX_DRAGGABLE_COUNT = 100;

export function ChannelOrderRow({
  channel,
  namedList,
  index,
  rowCount,
  dragIndexes$,
  onMove,
}: Props) {
  const { t } = useTranslator();
  const hasLargeText = useHasLargeText();
  const displayedIndex = useValue(() => dragIndexes$.get()[channel.id] ?? index);
  const isDraggable = index < MAX_DRAGGABLE_COUNT;
  const moves = [
    { name: 'moveUp', label: t('lists.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('lists.moveDown'), toIndex: index + 1 },
    { name: 'moveToTop', label: t('lists.moveToTop'), toIndex: 0 },
  ].filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < rowCount);

  function runMove(actionName: string): void {
    const move = moves.find(({ name }) => name === actionName);
    if (move) onMove(index, move.toIndex);
  }

  return (
    <RemovableCard itemId={channel.id}>
      <View className="min-h-[60px] flex-row items-center rounded-card bg-surface pr-1">
        <View
          accessible
          aria-label={joinCaption([
            channel.name,
            t('lists.position', { number: index + 1, total: rowCount }),
          ])}
          accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => runMove(nativeEvent.actionName)}
          className="flex-1 flex-row items-center py-2">
          <AppText variant="label" color="textMuted" className="min-w-10 px-1 text-center">
            {displayedIndex + 1}
          </AppText>
          {!hasLargeText && (
            <ChannelLogo
              name={channel.name}
              logoUrl={channel.logoUrl}
              className="mr-3 size-11 rounded-still"
            />
          )}
          <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
            {channel.name}
          </AppText>
        </View>
        <RemoveChannelButton channel={channel} namedList={namedList} background="none" />
        {isDraggable ? (
          <DragHandle />
        ) : (
          <IconButton
            icon="arrow-up"
            label={joinCaption([t('lists.moveToTop'), channel.name])}
            color="textMuted"
            background="none"
            onPress={() => runMove('moveToTop')}
          />
        )}
      </View>
    </RemovableCard>
  );
}

/** Also outlines its row during the drag. */
function DragHandle() {
  const { activationAnimationProgress } = useItemContext();
  const outlineStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return (
    <>
      <Sortable.Handle>
        <View aria-hidden className="h-[60px] w-11 items-center justify-center">
          <Icon name="reorder-three" size={26} color="textMuted" />
        </View>
      </Sortable.Handle>
      <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, outlineStyle]}>
        <View className="flex-1 rounded-card border-[1.5px] border-primary" />
      </Animated.View>
    </>
  );
}
