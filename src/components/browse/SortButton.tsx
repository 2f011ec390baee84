import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';
import type { SortOrder } from '~/store/store-browsing';
import { joinCaption } from '~/utils/text';

import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { useHasLargeText } from '../common/useTextScaleLayout';

type Props = { kind: 'movie' | 'series'; sortOrder: SortOrder };

/** With large text it is an icon, which leaves the row's width to the heading beside it. */
export function SortButton({ kind, sortOrder }: Props) {
  const { t } = useTranslator();
  const hasLargeText = useHasLargeText();
  const orderLabel = t(`catalog.sort-${sortOrder}`);
  const fullLabel = joinCaption([t('catalog.sort'), orderLabel]);
  const openSheet = () => router.navigate({ pathname: '/sheets/sort-order', params: { kind } });

  if (hasLargeText)
    return <IconButton icon="swap-vertical" label={fullLabel} onPress={openSheet} />;
  return (
    <Chip
      icon="swap-vertical"
      label={sortOrder === 'provider' ? t('catalog.sort') : orderLabel}
      accessibilityLabel={fullLabel}
      isSelected={false}
      onPress={openSheet}
    />
  );
}
