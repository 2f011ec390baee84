import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MatchCount } from '~/db/catalog/search';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';

import { formatMatchCount } from './formatMatchCount';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';

type Props = {
  kind: ContentKind;
  matches: MatchCount;
  onShowAll: (kind: ContentKind) => void;
  /** Lays out `children`. */
  className?: string;
  /** One element per displayed match. */
  children: ReactElement[];
};

/** Its heading is a button while there are more matches than `children`. */
export function ResultSection({ kind, matches, onShowAll, className, children }: Props) {
  const { t } = useTranslator();
  const { matchCount } = matches;
  if (matchCount === 0) return null;

  const title = t(`common.${kind}`);
  const results = t(`search.count-${kind}`, {
    count: matchCount,
    total: formatMatchCount(matches),
  });
  return (
    <View className="pt-2">
      {matchCount > children.length ? (
        <AppPressable
          aria-label={t('search.showAll', { results })}
          onPress={() => onShowAll(kind)}
          className="px-4">
          <SectionHeading title={title} detail={results}>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </SectionHeading>
        </AppPressable>
      ) : (
        <View className="px-4">
          <SectionHeading title={title} detail={results} />
        </View>
      )}
      <View className={className}>{children}</View>
    </View>
  );
}
