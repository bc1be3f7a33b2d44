// A row of tools, each a picture over a word.
import {StyleSheet, View} from 'react-native';
import {Glyph, Tappable, Words} from '~components/Common';
import {sizes, space} from '~theme';

export const Tool = ({
  icon,
  picture,
  text,
  label = text,
  tone = 'text',
  style,
  ...rest
}) => (
  <Tappable label={label} style={[styles.tool, style]} {...rest}>
    {picture ?? <Glyph icon={icon} tone={tone} />}
    <Words
      variant="tiny"
      tone={tone}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}>
      {text}
    </Words>
  </Tappable>
);

/** False tools are skipped. */
export const ToolRow = ({tools}) => (
  <View style={styles.row}>
    {tools.filter(Boolean).map(({onPress, ...tool}) => (
      <Tool
        key={tool.text}
        style={styles.shared}
        onPress={() => onPress()}
        {...tool}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  tool: {
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  shared: {flexGrow: 1},
});
