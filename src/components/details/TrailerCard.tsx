import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { DarkScope } from '~/theme/ThemeProvider';
import { joinCaption } from '~/utils/text';

import { openTrailer } from './openTrailer';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';

type Props = { trailerKey: string; imageUrl: string | null };

export function TrailerCard({ trailerKey, imageUrl }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <AppPressable
      aria-label={joinCaption([t('details.trailer'), t('details.opensInBrowser')])}
      onPress={() => openTrailer(translator, trailerKey)}
      className="mx-4">
      <Artwork url={imageUrl} className="aspect-video w-full rounded-poster" />
      <DarkScope className="absolute inset-0 items-center justify-center">
        <View className="size-14 items-center justify-center rounded-full bg-scrim pl-1">
          <Icon name="play" size={26} />
        </View>
        <View className="absolute bottom-2.5 left-2.5 flex-row items-center gap-1 rounded-full bg-scrim px-2 py-[3px]">
          <AppText variant="badge">{t('details.opensInBrowser')}</AppText>
          <Icon name="open-outline" size={14} />
        </View>
      </DarkScope>
    </AppPressable>
  );
}
