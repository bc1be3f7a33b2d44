// In a browser, a transparent element briefly covers the position of the last tap. Browser
// automation can see that a control is covered and wait, whereas an ignored tap would be lost.
import {doubleTap} from '~theme';

const spot = document.body.appendChild(document.createElement('div'));
spot.className = 'last-tap';
spot.hidden = true;

let lifting;

const liftAfter = ms => {
  clearTimeout(lifting);
  lifting = setTimeout(() => (spot.hidden = true), ms);
};

const cover = ({pageX, pageY}) => {
  const {ms, reach} = doubleTap;
  spot.style.cssText = `left: ${pageX - reach}px; top: ${pageY - reach}px; padding: ${reach}px`;
  spot.hidden = false;
  liftAfter(ms);
};

export const oncePerDoubleTap = onPress => event => {
  // A click made by the keyboard has a `detail` of 0.
  if (event.detail > 0) {
    cover(event);
  }
  onPress?.(event);
};

export const lengthenDoubleTap = () => liftAfter(doubleTap.longMs);
