import range from 'lodash/range';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

const SKELETON_DELAY_MS = 150;
const ROW_COUNT = 9;

/** Displays `children` after a delay, so that a fast query shows no skeleton. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 overflow-hidden">
      {isVisible && children}
    </View>
  );
}

export function RowSkeleton() {
  return (
    <Skeleton>
      {range(ROW_COUNT).map((index) => (
        <View key={index} className="h-[76px] flex-row items-center gap-3 px-4">
          <View className="size-[52px] rounded-poster bg-surface" />
          <View className="flex-1">
            <TextSkeleton />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton>
      <View className="mx-4 my-3 h-5 w-32 rounded-full bg-surface" />
      {range(4).map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3 px-4 pb-4">
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} className="flex-1 gap-2.5">
              <View className="aspect-[2/3] rounded-poster bg-surface" />
              <TextSkeleton />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <View className="gap-4 px-4 pt-20">
        <View className="flex-row items-end gap-4">
          <View className="aspect-[2/3] w-[104px] rounded-poster bg-surface" />
          <View className="flex-1">
            <TextSkeleton />
          </View>
        </View>
        <View className="h-[52px] rounded-full bg-surface" />
        <TextSkeleton />
      </View>
    </Skeleton>
  );
}

function TextSkeleton() {
  return (
    <View className="gap-2">
      <View className="h-3 w-4/5 rounded-full bg-surface" />
      <View className="h-2.5 w-2/5 rounded-full bg-surface" />
    </View>
  );
}
