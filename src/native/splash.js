// The launch picture, which stays up until the first screen is ready.
import BootSplash from 'react-native-bootsplash';

export const hideSplash = () => BootSplash.hide({fade: true});
