// The browser's entry point. The app is imported dynamically, so that it starts after this
// script has finished. Libraries throw and catch errors as they load, and if this script
// were still on the stack, Chromium would parse all of it again.
import('./mount');
