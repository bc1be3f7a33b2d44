// A browser's own button, which knows touch, mouse and keys, and dims by web/elements.css.
import {cssOf} from './cssOf';

// A touch then brings its click alone, with no imitation of a mouse first. As on a phone, it moves no focus.
const skipMouseEvents = event =>
  event.pointerType === 'touch' && event.preventDefault();

export const Press = ({style, onPress, ...rest}) => (
  <button
    type="button"
    {...cssOf('view press', style)}
    onPointerDown={skipMouseEvents}
    onClick={event => {
      // As on a phone, only the innermost one takes the tap.
      event.stopPropagation();
      onPress?.(event);
    }}
    {...rest}
  />
);
