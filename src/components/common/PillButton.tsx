import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-primarySoft', color: 'primary' },
  secondary: { className: 'bg-surfaceRaised', color: 'text' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function PillButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
}: Props) {
  const { className, color } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${className} ${isDisabled ? 'opacity-40' : ''}`}>
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="headline" color={color} className="shrink text-center">
        {label}
      </AppText>
    </AppPressable>
  );
}
