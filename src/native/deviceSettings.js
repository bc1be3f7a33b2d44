// Opens the app's page in the phone's settings, where a refused permission can be granted.
import {Linking} from 'react-native';

export const openDeviceSettings = () => Linking.openSettings();
