// The inside of a date field: the browser's own date input.
import {Text, View} from 'react-native';

export const DayPicker = ({
  value,
  onChange,
  min,
  max,
  accessibilityLabel,
  scheme,
  style,
  textStyle,
}) => (
  <View style={style}>
    <Text style={textStyle}>
      <input
        type="date"
        className="day-picker"
        aria-label={accessibilityLabel}
        value={value ?? ''}
        min={min}
        max={max ?? '9999-12-31'}
        style={{colorScheme: scheme}}
        // A day that is only half typed has no value.
        onChange={({target}) => target.value && onChange(target.value)}
      />
    </Text>
  </View>
);
