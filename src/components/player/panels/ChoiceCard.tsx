import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowDivider } from './RowDivider';

/** A card of `ChoiceRow` elements. `label` names the group for screen readers. */
export function ChoiceCard({ label, children }: { label: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View role="radiogroup" aria-label={label} className="overflow-hidden rounded-card bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
