/* React Native's defaults, for the bare elements in src/native. With :where, any style overrides them. */
:where(.view, .text) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid black;
  background: none;
}
:where(.view) {
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}
:where(.text) {
  display: inline;
  font-weight: normal;
  /* A name written from right to left still lines up with the rest. */
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}
:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.two-lines, .three-lines) {
  display: -webkit-box;
  max-width: 100%;
  overflow: clip;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
:where(.three-lines) {
  -webkit-line-clamp: 3;
}

.layer {
  position: absolute;
  inset: 0;
  contain: strict;
}
/* It keeps its layout, but is not painted, read out or reached by keys. */
.covered {
  content-visibility: hidden;
  z-index: -1;
}
@supports not (content-visibility: hidden) {
  .covered {
    visibility: hidden;
  }
}

.lucide {
  flex-shrink: 0;
}

.press:enabled {
  cursor: pointer;
  touch-action: manipulation;
}
.press:enabled:active {
  opacity: 0.65;
}
/* Above react-native-web's modals. */
.last-tap {
  position: fixed;
  z-index: 10000;
  border-radius: 50%;
  touch-action: manipulation;
  user-select: none;
}
