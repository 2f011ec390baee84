import type { MatchCount } from '~/db/catalog/search';
import { useTranslator } from '~/i18n/useTranslator';

import { formatMatchCount } from './formatMatchCount';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = { matches: MatchCount; isExpanded: boolean; onPress: () => void };

/** Adds the matches of hidden categories to the results, or removes them again. */
export function HiddenMatchesRow({ matches, isExpanded, onPress }: Props) {
  const { t } = useTranslator();
  const label = t(isExpanded ? 'search.hiddenIncluded' : 'search.hiddenMatches', {
    total: formatMatchCount(matches),
  });
  return (
    <AppPressable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      <Icon name={isExpanded ? 'eye-outline' : 'eye-off-outline'} color="textMuted" />
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </AppPressable>
  );
}
