// In a browser a clear spot covers the place of the last tap for a moment. A program that
// drives the page can see that a control is covered, and wait, where it would lose the tap.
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
  // A click that a key made counts no taps.
  if (event.detail > 0) {
    cover(event);
  }
  onPress?.(event);
};

export const lengthenDoubleTap = () => liftAfter(doubleTap.longMs);
