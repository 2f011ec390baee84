import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';
import type { SortOrder } from '~/store/store-browsing';
import { joinCaption } from '~/utils/text';

import { Chip } from '../common/Chip';

type Props = { kind: 'movie' | 'series'; sortOrder: SortOrder };

export function SortButton({ kind, sortOrder }: Props) {
  const { t } = useTranslator();
  const orderLabel = t(`catalog.sort-${sortOrder}`);
  return (
    <Chip
      icon="swap-vertical"
      label={sortOrder === 'provider' ? t('catalog.sort') : orderLabel}
      accessibilityLabel={joinCaption([t('catalog.sort'), orderLabel])}
      isSelected={false}
      onPress={() => router.navigate({ pathname: '/sheets/sort-order', params: { kind } })}
    />
  );
}
