import { Pressable, type PressableProps } from 'react-native';

export type AppPressableProps = PressableProps & {
  /** Replaces the default opacity, as for a control that must stay opaque above other content. */
  pressedClassName?: string;
};

export function AppPressable({
  className = '',
  pressedClassName = 'active:opacity-70',
  ...pressableProps
}: AppPressableProps) {
  return (
    <Pressable role="button" {...pressableProps} className={`${pressedClassName} ${className}`} />
  );
}
