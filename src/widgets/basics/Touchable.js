import { Pressable, View } from 'react-native';
import { makeStyles } from '../../theme';

export const Touchable = ({
  label,
  role = 'button',
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  // Phones know neither aria-pressed nor aria-current.
  const selected = Boolean(props['aria-pressed'] ?? props['aria-current']);
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityState={{ selected }}
      disabled={disabled}
      style={({ pressed, hovered }) => [
        (hovered || pressed) && styles.hovered,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

/** Can be pressed when given `onPress`, and is otherwise a plain view. */
export const MaybeTouchable = ({ onPress, label, disabled, ...props }) =>
  onPress ? (
    <Touchable onPress={onPress} label={label} disabled={disabled} {...props} />
  ) : (
    <View {...props} />
  );

const useStyles = makeStyles(palette => ({
  hovered: { backgroundColor: palette.hover, opacity: 0.94 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));
