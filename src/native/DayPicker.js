// The inside of a date field: shows a day ('YYYY-MM-DD') and opens the system's calendar.
import {useState} from 'react';
import {Platform, Pressable, StyleSheet, Text, View} from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

// dayjs reads and writes a bare day in local time, so the time zone cannot shift it by a day.
const dateOf = day => (day ? dayjs(day).toDate() : undefined);

export const DayPicker = ({
  value,
  onChange,
  min,
  max,
  accessibilityLabel,
  scheme,
  style,
  textStyle,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const calendar = {
    mode: 'date',
    value: dateOf(value) ?? new Date(),
    minimumDate: dateOf(min),
    maximumDate: dateOf(max),
    onValueChange: (_, date) => {
      setIsOpen(false);
      onChange(dayjs(date).format('YYYY-MM-DD'));
    },
  };
  const shown = value ? dayjs(value).format('D MMM YYYY') : 'Choose a day';

  return (
    <View style={style}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{text: shown}}
        style={({pressed}) => [styles.target, pressed && styles.pressed]}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(calendar)
            : setIsOpen(!isOpen)
        }>
        <Text style={textStyle}>{shown}</Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker {...calendar} display="inline" themeVariant={scheme} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: 54, justifyContent: 'center'},
  pressed: {opacity: 0.6},
});
