import { ActivityIndicator } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { ColorToken } from '~/theme/palettes';
import { useTheme } from '~/theme/ThemeProvider';

export function Spinner({
  color = 'primary',
  size = 'small',
}: {
  color?: ColorToken;
  size?: 'small' | 'large';
}) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
}
