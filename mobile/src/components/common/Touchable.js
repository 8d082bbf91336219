import { Pressable } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../styles/tokens';

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      // The press event is left out, so that a handler with optional parameters can be passed as is.
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
