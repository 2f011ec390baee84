import { router } from 'expo-router';

import { useHasGuide } from '~/data/query.epg';
import { useTranslator } from '~/i18n/useTranslator';

import { CompactButton } from '../common/CompactButton';

const openGuide = () => router.navigate('/guide');

/** Renders nothing while the playlist has no guide. */
export function GuideButton() {
  const { t } = useTranslator();
  const hasGuide = useHasGuide();
  if (!hasGuide) return null;
  return <CompactButton icon="calendar-outline" label={t('epg.guide')} onPress={openGuide} />;
}
