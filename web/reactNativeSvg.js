// What `react-native-svg` means in the browser build: the app's few shapes, as the
// browser's own. The library sorts through every View prop for each, on each frame of a drag.
export const G = ({testID, ...rest}) => <g data-testid={testID} {...rest} />;

export const Path = ({testID, ...rest}) => (
  <path data-testid={testID} {...rest} />
);

export const [Rect, Text] = ['rect', 'text'];

export default 'svg';
