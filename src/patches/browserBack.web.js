// Makes the browser's Back button close an open sheet. React Navigation cannot block Back
// on a tab, and loses its history on reload. So the history step is hidden from it, and
// then reversed. This needs the Navigation API, the only way to tell how far a step went.
const {history, navigation} = window;

const backHandlers = [];
let left = null;
let isOwnMove = false;
let returningTo = null;

const hide = event => event.stopImmediatePropagation();

// A second Back can interrupt this. Its own popstate then calls this again.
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
  } else if (backHandlers.length && steps > 0 && !wasOwn) {
    hide(event);
    returnTo(from.key);
    backHandlers.at(-1)();
  } else if (event.state?.isSpare && steps === 1) {
    // No sheet is open, so skip over the spare entry. There may be no page before it.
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

// Back from the app's first history entry would leave the app with no event, so add a spare
// entry behind it.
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

/**
 * Call when the app changes screen, so that the resulting history move is not taken
 * for the user's Back.
 */
export const expectOwnMove = () => {
  isOwnMove = true;
};

/** Makes Back call `onBack` instead of navigating. Returns a function that restores it. */
export const takeBack = onBack => {
  keepAnEntryBehind();
  backHandlers.push(onBack);
  return () => {
    backHandlers.splice(backHandlers.lastIndexOf(onBack), 1);
  };
};
