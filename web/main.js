// The browser's entry. The app starts just after the script's own body has ended. Libraries throw
// and catch as they load, and with that body on the stack Chromium would parse all of it again.
import('./mount');
