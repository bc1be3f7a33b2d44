// What `react-native` means in the browser build.
export * from 'react-native-web';
export {ClosableModal as Modal} from '~patches/modals';
