// A browser reports a moving finger just before it paints. React would draw
// just after, and so leave the drawing a whole frame behind the finger.
import {flushSync} from 'react-dom';

export const inThisFrame = onMove => event => flushSync(() => onMove(event));
