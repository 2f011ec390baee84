import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { showToast } from '../common/showToast';

type Props = {
  icon: IconName;
  title: string;
  text: string;
  /** Makes the row a link. */
  url?: string;
};

const ROW_CLASSES = 'flex-row gap-3 px-4 py-3';

export function AboutRow({ icon, title, text, url }: Props) {
  const { t } = useTranslator();
  const content = (
    <>
      <Icon name={icon} size={24} color="primary" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="rowTitle" className="shrink">
            {title}
          </AppText>
          {url !== undefined && <Icon name="open-outline" size={18} color="textMuted" />}
        </View>
        <AppText variant="secondary" color="textMuted">
          {text}
        </AppText>
      </View>
    </>
  );

  if (!url) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role="link"
      onPress={() => openBrowserAsync(url).catch(() => showToast(t('about.linkFailed')))}
      className={ROW_CLASSES}>
      {content}
    </AppPressable>
  );
}
