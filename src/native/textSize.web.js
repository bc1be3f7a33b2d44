// A browser's text size setting affects only sizes in rem, but react-native-web uses pixels.
import {useSyncExternalStore} from 'react';

const USUAL_REM = 16;

const scaleNow = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

// No event reports a change to the setting, so watch the size of an element that is 1rem wide.
const onScaleChange = report => {
  const gauge = document.createElement('div');
  gauge.style.cssText = 'position:fixed;width:1rem';
  document.body.append(gauge);
  new ResizeObserver(report).observe(gauge);
  return () => gauge.remove();
};

export const useSystemTextScale = () =>
  useSyncExternalStore(onScaleChange, scaleNow);

export const followingTextSize = ({fontSize, lineHeight}, most) => {
  const lengthOf = points => {
    const scaled = `${points / USUAL_REM}rem`;
    return most ? `min(${scaled}, ${points * most}px)` : scaled;
  };
  return {
    fontSize: lengthOf(fontSize),
    ...(lineHeight && {lineHeight: lengthOf(lineHeight)}),
  };
};
