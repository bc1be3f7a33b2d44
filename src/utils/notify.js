// Toasts: short messages that disappear by themselves, with one optional action such as Undo.
import Toast from 'react-native-toast-message';

const BRIEF_MS = 3500;
const LONG_MS = 8000;

let latest = null;

const show = () =>
  Toast.show({
    type: 'message',
    text1: latest.text,
    props: latest.props,
    visibilityTime: latest.until - Date.now(),
  });

/** `tone` is 'info', 'success', 'warning' or 'error'; `action` is `{label, onPress}`. */
export const notify = (text, {tone = 'info', action, about} = {}) => {
  const needsTime = action || tone === 'error' || tone === 'warning';
  const until = Date.now() + (needsTime ? LONG_MS : BRIEF_MS);
  latest = {text, props: {tone, action}, until, about};
  show();
};

export const dismissToast = () => {
  if (latest) {
    latest = null;
    Toast.hide();
  }
};

export const dismissToastAbout = about => {
  if (latest?.about === about) {
    dismissToast();
  }
};

/**
 * Shows the current toast again after its sheet closes. Otherwise it would vanish with the
 * sheet, along with its Undo.
 */
export const carryToastOver = () => {
  if (latest?.until > Date.now()) {
    show();
  }
};
