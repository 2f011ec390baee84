import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { Artwork } from './Artwork';

type Props = { name: string; logoUrl: string | null; className?: string };

const COUNTRY_PREFIX_PATTERN = /^[A-Z]{2,3}\s*[:|]/;

export function ChannelLogo({ name, logoUrl, className = 'size-[52px] rounded-poster' }: Props) {
  const { language } = useTranslator();
  const words = name.replace(COUNTRY_PREFIX_PATTERN, '').trim().split(' ', 2);
  const initials = words.map((word) => [...word][0]).join('');
  return (
    <Artwork url={logoUrl} contentFit="contain" className={className}>
      <AppText variant="headline" color="textMuted" allowFontScaling={false}>
        {initials.toLocaleUpperCase(language)}
      </AppText>
    </Artwork>
  );
}
