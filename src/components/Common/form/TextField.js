// A labelled box to type in. `prefix` and `suffix` are units; `end` is a button inside the box.
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {followingTextSize} from '~native/textSize';
import {paintOf, sizes, space, textStyles} from '~theme';
import {ThemedText} from '../ThemedText';
import {FieldFrame, useBoxStyle} from './FieldFrame';

export const TextField = ({
  label,
  hideLabel,
  hint,
  problem,
  offers,
  onOffer,
  grow,
  frameRef,
  prefix,
  suffix,
  end,
  onChange,
  onFocus,
  onBlur,
  ...input
}) => {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const boxStyle = useBoxStyle({problem, isFocused});
  return (
    <FieldFrame
      label={hideLabel ? null : label}
      {...{hint, problem, offers, onOffer, grow, frameRef}}>
      <View collapsable={false} style={boxStyle}>
        {prefix ? <ThemedText tone="muted">{prefix}</ThemedText> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.tall,
            paintOf(palette).ink.text,
          ]}
          {...input}
        />
        {suffix ? <ThemedText tone="muted">{suffix}</ThemedText> : null}
        {end ? <View style={styles.end}>{end}</View> : null}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    ...followingTextSize(textStyles.input),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    // The box shows the focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: {
    minHeight: 104,
    maxHeight: 320,
    // On a phone a multiline input grows with its text. A browser needs this style.
    fieldSizing: 'content',
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  end: {marginRight: -space.sm},
});
