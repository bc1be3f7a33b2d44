// Where a refused permission is turned back on.
import {Linking} from 'react-native';

export const openDeviceSettings = () => Linking.openSettings();
