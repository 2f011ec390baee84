import { router, type Href } from 'expo-router';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  title: string;
  href: Href;
  /** Tells screen readers what `href` opens. */
  hint: string;
};

/** The heading of a `CardRow` whose whole list has its own screen. */
export function SectionLink({ title, href, hint }: Props) {
  return (
    <AppPressable
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => router.navigate(href)}
      className="min-h-11 max-w-full flex-row items-center gap-1 self-start px-4">
      <AppText variant="section" className="shrink">
        {title}
      </AppText>
      <Icon name="chevron-forward" color="textMuted" />
    </AppPressable>
  );
}
