// What `react-native` means in the browser build.
export * from 'react-native-web';
export {
  BareKeyboardAvoider as KeyboardAvoidingView,
  BareText as Text,
  BareView as View,
} from '~native/bareElements';
export {ClosableModal as Modal} from '~native/modals';
