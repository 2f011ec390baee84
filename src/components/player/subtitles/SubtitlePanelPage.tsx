import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TitleBar } from '../../common/TitleBar';
import { useHardwareBack } from '../../common/useHardwareBack';

type Props = { title: string; onBack: () => void; children: ReactNode };

/** A page that replaces the results inside the panel. */
export function SubtitlePanelPage({ title, onBack, children }: Props) {
  useHardwareBack(onBack);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
      <TitleBar title={title} onLeadingPress={onBack} />
      <View className="gap-4 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}
