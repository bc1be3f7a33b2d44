// One GPS fix, asked for only when the user taps for it.
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import {FIX_MS, NO_FIX, locationDenied} from './locationFaults';
import {withinTime} from '~utils/withinTime';

/** Gives `{lat, lng}`, or throws a message for the user, with `denied` if permission was refused. */
export const currentPosition = async () => {
  const {granted} = await requestForegroundPermissionsAsync();
  if (!granted) {
    throw locationDenied();
  }
  const fix = getCurrentPositionAsync({accuracy: Accuracy.High}).catch(() => {
    throw new Error(NO_FIX);
  });
  const {coords} = await withinTime(fix, FIX_MS, NO_FIX);
  return {lat: coords.latitude, lng: coords.longitude};
};
