// A raised panel. With `rows` it has no padding, and a divider between its children.
import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {paintOf, radius, space} from '~theme';
import {Divider} from './Layout';
import {Tappable} from './Tappable';

const withDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export const Card = ({rows, style, children, ...rest}) => {
  const {fill, raised} = paintOf(usePalette());
  const Panel = rest.onPress ? Tappable : View;
  return (
    <Panel
      style={[
        styles.card,
        rows ? styles.rows : styles.padded,
        fill.card,
        raised,
        style,
      ]}
      {...rest}>
      {rows ? withDividers(children) : children}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.card},
  padded: {padding: space.lg, gap: space.md},
  rows: {overflow: 'hidden'},
});
