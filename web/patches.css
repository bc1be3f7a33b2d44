/* Styles for src/patches. */
.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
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

/* Above react-native-web's modals. */
.last-tap {
  position: fixed;
  z-index: 10000;
  border-radius: 50%;
  touch-action: manipulation;
  user-select: none;
}
