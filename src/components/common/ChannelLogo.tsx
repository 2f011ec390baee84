import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { Artwork } from './Artwork';

type Props = { name: string; logoUrl: string | null; className?: string; isLarge?: boolean };

const COUNTRY_PREFIX_PATTERN = /^\|?[A-Z]{2,3}\s*[:|]/;
const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

export function ChannelLogo({
  name,
  logoUrl,
  className = 'size-[52px] rounded-poster',
  isLarge = false,
}: Props) {
  const { language } = useTranslator();
  const words = name.replace(COUNTRY_PREFIX_PATTERN, '').match(WORD_PATTERN) ?? [];
  const initials = words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <Artwork url={logoUrl} contentFit="contain" className={className}>
      <AppText
        variant={isLarge ? 'largeTitle' : 'headline'}
        color="textMuted"
        allowFontScaling={false}>
        {initials.toLocaleUpperCase(language)}
      </AppText>
    </Artwork>
  );
}
