import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { useHasGuide } from '~/data/query.epg';
import { useTranslator } from '~/i18n/useTranslator';

import { CompactButton } from './CompactButton';
import { IconButton } from '../common/IconButton';

/** On a narrower screen, the label would truncate the title of the tab. */
const MIN_LABELLED_SCREEN_WIDTH = 350;

const openGuide = () => router.navigate('/guide');

/** Renders nothing while the playlist has no guide. */
export function GuideButton() {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const hasGuide = useHasGuide();
  if (!hasGuide) return null;

  const Button = width / fontScale < MIN_LABELLED_SCREEN_WIDTH ? IconButton : CompactButton;
  return <Button icon="calendar-outline" label={t('epg.guide')} onPress={openGuide} />;
}
