import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A card of rows with dividers between them. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textMuted" className="px-4">
          {title}
        </AppText>
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View className="ml-[52px] h-px bg-border" />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}
