// A calendar day, 'YYYY-MM-DD', from the device's own picker.
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {DayPicker} from '~native/DayPicker';
import {followingTextSize} from '~native/textSize';
import {textStyles} from '~theme';
import {FieldFrame, useBoxStyle} from './FieldFrame';

export const DayField = ({value, onChange, min, max, ...frame}) => {
  const palette = usePalette();
  return (
    <FieldFrame {...frame}>
      <View style={useBoxStyle(frame)}>
        <DayPicker
          {...{value, onChange, min, max}}
          accessibilityLabel={frame.label}
          scheme={palette.isDark ? 'dark' : 'light'}
          style={styles.picker}
          textStyle={[
            textStyles.input,
            followingTextSize(textStyles.input),
            {color: palette.text},
          ]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({picker: {flex: 1}});
