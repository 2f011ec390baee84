import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'warning' | 'danger';

type Props = { icon: IconName; tone?: Tone; size?: number };

const ICON_SIZE_RATIO = 0.45;

/** The large round icon above a heading. */
export function IconBadge({ icon, tone = 'primary', size = 88 }: Props) {
  return (
    <View
      className={`mb-2 items-center justify-center rounded-full ${tone === 'primary' ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}
      style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={tone} />
    </View>
  );
}
