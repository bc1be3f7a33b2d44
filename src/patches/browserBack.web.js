// Lends the browser's Back button to an open sheet. React Navigation cannot hold a
// tab, and forgets the history at a reload, so the step is hidden from it and undone.
// Only the Navigation API says how far a step went.
const {history, navigation} = window;

const takers = [];
let left = null;
let isOwnMove = false;
let returningTo = null;

const hide = event => event.stopImmediatePropagation();

// A second Back may cut this short, and its own step then asks again.
const returnTo = key => {
  returningTo = key === navigation.currentEntry.key ? null : key;
  if (returningTo) {
    navigation.traverseTo(key).committed.catch(() => {
      if (!navigation.entries().some(entry => entry.key === key)) {
        returningTo = null;
      }
    });
  }
};

const onStep = event => {
  const {from, wasOwn} = left;
  const steps = from.index - navigation.currentEntry.index;
  if (returningTo) {
    hide(event);
    returnTo(returningTo);
  } else if (takers.length && steps > 0 && !wasOwn) {
    hide(event);
    returnTo(from.key);
    takers.at(-1)();
  } else if (event.state?.isSpare && steps === 1) {
    // With no sheet to close, the spare entry is passed over. There may be nothing beyond it.
    hide(event);
    history.replaceState({id: event.state.id}, '', from.url);
    history.back();
  }
};

navigation?.addEventListener('currententrychange', ({from}) => {
  left = {from, wasOwn: isOwnMove};
  isOwnMove = false;
});
if (navigation) {
  window.addEventListener('popstate', onStep, {capture: true});
}

// Back from the app's first entry would leave it unasked, so that entry is doubled.
const keepAnEntryBehind = () => {
  const index = navigation?.currentEntry?.index;
  if (
    index >= 0 &&
    !returningTo &&
    !navigation.entries()[index - 1]?.sameDocument
  ) {
    const {state} = history;
    history.replaceState({...state, isSpare: true}, '');
    history.pushState(state, '');
  }
};

/** The app has changed screen, so the history's next move is its own, and not the user's. */
export const expectOwnMove = () => {
  isOwnMove = true;
};

/** Back calls `onBack` and goes nowhere, until the function that this gives is called. */
export const takeBack = onBack => {
  keepAnEntryBehind();
  takers.push(onBack);
  return () => {
    takers.splice(takers.lastIndexOf(onBack), 1);
  };
};
