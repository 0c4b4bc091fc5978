import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the button role and pressed and disabled feedback. */
export function Touchable({ className = '', ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
