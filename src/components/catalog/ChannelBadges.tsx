import { createContext, use, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LiveChannel } from '~/db/catalog/items';
import { formatRegionCode, getRegionName } from '~/i18n/regionNames';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Badges = {
  /** The country, language or region code, as viewers know it. */
  code: string | null;
  quality: string | null;
  hasCatchup: boolean;
  /** For screen readers. */
  description: string;
};

const HasSeveralCodesContext = createContext(false);

type ProviderProps = { channels: readonly LiveChannel[]; children: ReactNode };

/** Gives the rows below it a country badge when `channels` are from several countries. */
export function ChannelCodesProvider({ channels, children }: ProviderProps) {
  const hasSeveralCodes = useMemo(
    () => new Set(channels.flatMap(({ code }) => code ?? [])).size > 1,
    [channels]
  );
  return <HasSeveralCodesContext value={hasSeveralCodes}>{children}</HasSeveralCodesContext>;
}

export function useChannelBadges(channel: LiveChannel): Badges {
  const { t, language } = useTranslator();
  const hasSeveralCodes = use(HasSeveralCodesContext);
  const { bestQuality, hasCatchup } = channel.versions;
  // The provider's name states its own code and quality.
  const isNameClean = channel.name === channel.cleanName;
  const code = isNameClean && hasSeveralCodes ? channel.code : null;
  const quality = isNameClean && bestQuality !== 'SD' ? bestQuality : null;
  return {
    code: code && formatRegionCode(code),
    quality,
    hasCatchup,
    description: joinCaption([
      code && getRegionName(code, language),
      quality,
      hasCatchup && t('player.catchup'),
    ]),
  };
}

export function ChannelBadges({ code, quality, hasCatchup }: Badges) {
  if (code === null && quality === null && !hasCatchup) return null;
  return (
    <View className="ml-auto flex-row items-center gap-1.5">
      {hasCatchup && (
        <View style={{ transform: [{ scaleX: -1 }] }}>
          <Icon name="refresh" size={16} color="textMuted" />
        </View>
      )}
      {code !== null && <Badge label={code} />}
      {quality !== null && <Badge label={quality} />}
    </View>
  );
}

export function Badge({ label }: { label: string }) {
  return (
    <View className="min-h-[18px] justify-center rounded-badge bg-surfaceRaised px-1.5">
      <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
