import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

// The picker deals in dates. A fixed day in UTC keeps the phone's zone and clock changes out of it.
const pickerOptions = (value, onChange) => ({
  mode: 'time',
  timeZoneName: 'UTC',
  value: new Date(`2000-01-01T${value || '08:00'}:00Z`),
  onValueChange: (_event, date) => onChange(moment.utc(date).format('HH:mm')),
});

export const TimeInput = ({
  value,
  onChange,
  label,
  style,
  textStyle,
  dark,
}) =>
  Platform.OS === 'android' ? (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: value }}
      style={({ pressed }) => [styles.field, style, pressed && styles.pressed]}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerOptions(value, onChange),
          is24Hour: true,
        })
      }
    >
      <Text style={textStyle}>{value}</Text>
    </Pressable>
  ) : (
    <View style={[styles.field, style]}>
      <DateTimePicker
        {...pickerOptions(value, onChange)}
        display="compact"
        locale="en-GB"
        themeVariant={dark ? 'dark' : 'light'}
        accessibilityLabel={label}
      />
    </View>
  );

const styles = StyleSheet.create({
  field: { minHeight: 44, justifyContent: 'center', alignItems: 'flex-start' },
  pressed: { opacity: 0.6 },
});
