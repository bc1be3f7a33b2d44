// As on a phone, a touch leaves the focus in its field, so the keyboard stays up.
const keepFocus = event =>
  event.pointerType === 'touch' && event.preventDefault();

// react-native-web lets Space press a button, but not a checkbox, switch, radio or tab.
const pressOnSpace = event => {
  if (event.key === ' ' && event.target === event.currentTarget) {
    event.preventDefault();
    if (!event.repeat) {
      event.target.click();
    }
  }
};

export const pressFixes = role => ({
  onPointerDown: keepFocus,
  onKeyDown: role === 'button' ? undefined : pressOnSpace,
});
