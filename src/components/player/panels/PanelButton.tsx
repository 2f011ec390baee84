import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';

type Props = { label: string; icon: IconName; onPress: () => void; className?: string };

export function PanelButton({ label, icon, onPress, className = '' }: Props) {
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-card bg-surface px-4 py-2 ${className}`}>
      <AppText className="flex-1">{label}</AppText>
      <Icon name={icon} color="textMuted" />
    </AppPressable>
  );
}
