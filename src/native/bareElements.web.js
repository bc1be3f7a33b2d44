// View and Text as bare elements, where they are only styled and named. Those of
// react-native-web run a dozen hooks each, which is most of the cost of opening a screen.
import {Text as FullText, View as FullView} from 'react-native-web';
import {cssOf} from './cssOf';

// By name and not by value, so that an element stays the same kind from one render to the next.
const areAttributes = props =>
  Object.keys(props).every(
    name => name === 'role' || name === 'ref' || name.startsWith('aria-'),
  );

// The props that are taken out and not used mean nothing in a browser.
export const BareView = ({
  style,
  children,
  accessible,
  collapsable,
  testID,
  ...rest
}) =>
  areAttributes(rest) ? (
    <div data-testid={testID} {...cssOf('view', style)} {...rest}>
      {children}
    </div>
  ) : (
    <FullView {...{style, testID}} {...rest}>
      {children}
    </FullView>
  );

const LINES = ['text', 'text one-line', 'text two-lines', 'text three-lines'];

export const BareText = ({
  style,
  children,
  numberOfLines,
  maxFontSizeMultiplier,
  adjustsFontSizeToFit,
  ...rest
}) => {
  const Tag = rest.role === 'heading' ? `h${rest['aria-level'] ?? 1}` : 'div';
  const base = LINES[numberOfLines ?? 0];
  return base && areAttributes(rest) ? (
    <Tag dir="auto" {...cssOf(base, style)} {...rest}>
      {children}
    </Tag>
  ) : (
    <FullText {...{style, numberOfLines}} {...rest}>
      {children}
    </FullText>
  );
};

// A browser's keyboard shrinks the page by itself.
export const BareKeyboardAvoider = ({behavior, ...rest}) => (
  <BareView {...rest} />
);
