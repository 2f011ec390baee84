import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextKey } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { ThemeProvider, useTheme } from '~/theme/ThemeProvider';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListSection } from '../common/ListSection';

export type MenuAction = { icon: IconName; labelKey: TextKey; run: () => void };
export type Menu = { title: string; actions: MenuAction[] };

type Props = { menu: Menu; onClose: () => void };

/** It is not a sheet route, because its actions belong to the screen under it. */
export function ActionMenu({ menu: { title, actions }, onClose }: Props) {
  const { t } = useTranslator();
  const { mode, palette } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function runAction({ run }: MenuAction): void {
    onClose();
    run();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ThemeProvider mode={mode} palette={palette} className="flex-1 items-center justify-end">
        <AppPressable
          aria-hidden
          onPress={onClose}
          pressedClassName=""
          className="absolute inset-0 bg-scrim"
        />
        <View
          onAccessibilityEscape={onClose}
          className="max-h-[85%] w-full max-w-[560px] gap-3 rounded-t-[28px] bg-background px-4 pt-4"
          style={{ paddingBottom: bottom + 16 }}>
          <View className="flex-row items-center gap-3">
            <AppText
              role="heading"
              variant="section"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView alwaysBounceVertical={false}>
            <ListSection>
              {actions.map((action) => (
                <AppPressable
                  key={action.labelKey}
                  aria-label={t(action.labelKey)}
                  onPress={() => runAction(action)}
                  className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
                  <Icon name={action.icon} size={24} color="primary" />
                  <AppText className="flex-1">{t(action.labelKey)}</AppText>
                </AppPressable>
              ))}
            </ListSection>
          </ScrollView>
        </View>
      </ThemeProvider>
    </Modal>
  );
}
