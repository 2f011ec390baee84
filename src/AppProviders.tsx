import { useValue } from '@legendapp/state/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient, observeConnectivity } from '~/data/queryClient';
import { useAppStateTracking } from '~/data/useAppStateTracking';
import { ServicesContext } from '~/data/useServices';
import { createTranslator } from '~/i18n/translator';
import { TranslatorContext } from '~/i18n/useTranslator';
import type { Services } from '~/services/services';
import { settingsStore$ } from '~/store/store-settings';
import { getPalette } from '~/theme/palettes';
import { ThemeProvider } from '~/theme/ThemeProvider';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const themeMode = useValue(settingsStore$.theme);
  const paletteIndex = useValue(settingsStore$.palette);
  const language = useValue(settingsStore$.language);
  const translator = useMemo(() => createTranslator(language), [language]);

  useAppStateTracking();
  useEffect(() => observeConnectivity(services.connectivity), [services]);
  useEffect(() => services.dialogs.setSystemTheme(themeMode), [services, themeMode]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <TranslatorContext value={translator}>
            <ThemeProvider mode={themeMode} palette={getPalette(paletteIndex)} className="flex-1">
              {children}
            </ThemeProvider>
          </TranslatorContext>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
