/* The app fills the window and scrolls inside itself, as it does on a phone. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #10375c;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  /* A toast slides in from below, and meanwhile the whole page could be scrolled to it. */
  overflow: clip;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #10375c;
}
noscript {
  position: fixed;
  inset: auto 0 25%;
  color: white;
  font-family: sans-serif;
  text-align: center;
}

/* Firefox prints nothing from a frame that is not displayed. */
.printing {
  position: fixed;
  width: 0;
  height: 0;
  border: 0;
  visibility: hidden;
}

.day-picker {
  display: block;
  width: 100%;
  min-height: 54px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
