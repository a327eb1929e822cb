import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

/** A control that can be a switch, radio or checkbox, on which react-native-web ignores Space. */
export function Checkable(props: TouchableProps) {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.();
  }

  const handlesSpace = Platform.OS === 'web' && props['aria-checked'] !== undefined;
  return <Touchable {...props} {...(handlesSpace && { onKeyDown: handleKeyDown })} />;
}
