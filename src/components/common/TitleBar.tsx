import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { GutterContext, useSidePadding } from './breakpoints';
import { IconButton } from './IconButton';
import { goBack } from '../navigation/goBack';

type Props = {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** A trailing control. */
  children?: ReactNode;
};

/** The header of a pushed or modal screen. */
export function TitleBar({ title, leading = 'back', onLeadingPress = goBack, children }: Props) {
  const { t } = useTranslator();
  // Equal sides keep the title centered.
  const [trailingWidth, setTrailingWidth] = useState(0);
  const { paddingLeft, paddingRight } = useSidePadding();
  const gutter = use(GutterContext);
  // The bar spans the window above a centered column.
  const margins = {
    marginLeft: Math.min(0, paddingLeft - gutter),
    marginRight: Math.min(0, paddingRight - gutter),
  };
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2" style={margins}>
      <View className="min-w-11" style={{ width: trailingWidth }}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress}
          />
        )}
      </View>
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {title}
          </AppText>
        )}
      </View>
      <View
        className="min-w-11 items-end"
        onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}
