// One fix from the browser's Geolocation API.
import {FIX_MS, NO_FIX, locationDenied} from './locationFaults';

export const currentPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      error =>
        reject(
          error.code === error.PERMISSION_DENIED
            ? locationDenied()
            : new Error(NO_FIX),
        ),
      {enableHighAccuracy: true, timeout: FIX_MS},
    ),
  );
