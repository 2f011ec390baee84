import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { TitleBar } from '../common/TitleBar';

type Props = { title: string; onBack: () => void; children: ReactNode };

/** A page that replaces the results inside the panel. */
export function SubtitlePanelPage({ title, onBack, children }: Props) {
  return (
    <>
      <TitleBar title={title} onLeadingPress={onBack} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ gap: 16, paddingHorizontal: 16, paddingBottom: 16 }}>
        {children}
      </ScrollView>
    </>
  );
}
