// A browser reports a pointer move just before it paints, but React would render just
// after, leaving the drawing a frame behind the finger. So render synchronously.
import {flushSync} from 'react-dom';

export const inThisFrame = onMove => event => flushSync(() => onMove(event));
