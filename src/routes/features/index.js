// Every screen above the tabs. A feature adds its list here.
export const featureScreens = {};
