import { splitAtMatches } from '~/iptv/searchText';
import type { TextVariant } from '~/theme/typography';

import { AppText } from './AppText';
import { useHasLargeText } from './useTextScaleLayout';

type Props = {
  text: string;
  search?: string;
  variant: TextVariant;
  className?: string;
  /** Large text gets one more line. */
  lineCount?: number;
};

/** A title, with the word prefixes that `search` matches in the accent color. */
export function HighlightedText({ text, search, variant, className, lineCount = 1 }: Props) {
  const numberOfLines = useHasLargeText() ? lineCount + 1 : lineCount;
  return (
    <AppText variant={variant} numberOfLines={numberOfLines} className={className}>
      {search
        ? splitAtMatches(text, search).map((segment, index) => (
            <AppText key={index} variant={variant} color={segment.isMatch ? 'primary' : 'text'}>
              {segment.text}
            </AppText>
          ))
        : text}
    </AppText>
  );
}
