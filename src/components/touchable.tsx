import type { ReactElement } from 'react';
import {
  type AccessibilityProps,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  'aria-checked'?: boolean;
}

/** iOS has no trait for these roles, and React Native's spoken substitutes are in English only. */
const IOS_BUTTON_ROLES: Role[] = ['radio', 'checkbox', 'tab'];

function getRoleProps(role: Role, isChecked?: boolean, isSelected?: boolean): AccessibilityProps {
  return Platform.OS === 'ios' && IOS_BUTTON_ROLES.includes(role)
    ? { role: 'button', 'aria-selected': isChecked ?? isSelected }
    : { role, 'aria-checked': isChecked, 'aria-selected': isSelected };
}

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({
  role = 'button',
  'aria-checked': isChecked,
  'aria-selected': isSelected,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      {...getRoleProps(role, isChecked, isSelected)}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
