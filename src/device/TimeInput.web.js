import {
  StyleSheet,
  unstable_createElement as createElement,
  View,
} from 'react-native';

export const TimeInput = ({
  value,
  onChange,
  label,
  style,
  textStyle,
  dark,
}) => (
  <View style={style}>
    {createElement('input', {
      type: 'time',
      value: value ?? '',
      'aria-label': label,
      onChange: event => onChange(event.target.value),
      style: [styles.input, textStyle, dark && styles.dark],
    })}
  </View>
);

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: 44,
    padding: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  dark: { colorScheme: 'dark' },
});
