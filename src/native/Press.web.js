// A browser's own button, which knows touch, mouse and keys, and dims by web/page.css.
import {cssOf} from './cssOf';

export const Press = ({style, onPress, ...rest}) => (
  <button
    type="button"
    {...cssOf('view press', style)}
    onClick={event => {
      // As on a phone, only the innermost one takes the tap.
      event.stopPropagation();
      onPress?.(event);
    }}
    {...rest}
  />
);
