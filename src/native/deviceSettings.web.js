// A page cannot open the browser's settings, so a screen offers no button for it.
export const openDeviceSettings = null;
