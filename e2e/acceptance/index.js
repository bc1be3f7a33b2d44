// The acceptance checks. Each is written once, and run in Chromium (e2e/acceptance.test.js)
// and as iOS and Android (src/acceptance.test.js).
//
// A check is `{number, name, run({signUp, open, eventually})}`. `open({account, denies})` gives a
// new phone, after which the one before it must not be used. `denies` may name 'location'.
//
// A phone has tap, fill, see, gone, goOffline and goOnline, and:
//   tapToBeAsked(name)          for a button whose work stops at a question
//   offers(name), lacks(name)   wait until a control is there, or is not
//   goToTab(name)               from any depth
//   valueOf(label)              what a field holds
//   isFocused(label)
//   shared(action)              gives `{fileName, bytes, text, message}` of the file that was shared
//   sharedText(action)          gives a message that was shared with no file
//   showsPictures(count)        waits until the screen has drawn that many
//   restart()                   closes the app and opens it again
//   stored()                    all that the device keeps, as text; a file gives only its name
import * as listed from './checks/index.js';

export const checks = Object.values(listed)
  .sort((a, b) => a.number - b.number)
  .map(({number, name, run}) => ({title: `${number}. ${name}`, run}));
