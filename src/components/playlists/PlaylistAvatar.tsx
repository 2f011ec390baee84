import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';

type Props = { name: string; isActive?: boolean };

/** Decorative: the control around it names the playlist. */
export function PlaylistAvatar({ name, isActive = true }: Props) {
  const { language } = useTranslator();
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={`size-11 items-center justify-center rounded-full ${isActive ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
      <AppText variant="headline" color={isActive ? 'primary' : 'text'} allowFontScaling={false}>
        {initial.toLocaleUpperCase(language)}
      </AppText>
    </View>
  );
}
