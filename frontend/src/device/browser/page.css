html:lang(ko) {
  word-break: keep-all;
}
/* A ring in two tones shows on any theme. Text fields draw their own. */
:where(button, [role]) {
  outline-offset: 1px;
}
:is(button, [role]):focus-visible {
  outline: 2px solid CanvasText;
  box-shadow: 0 0 0 2px Canvas;
}
:is([tabindex='-1'], [role='textbox']):focus-visible {
  outline: none;
  box-shadow: none;
}
input {
  text-overflow: ellipsis;
}
/* Focusing a field in a sheet that is still sliding in would scroll the sheet out of place. */
[data-sheet-room] > div {
  overflow: clip !important;
}
/* Firefox and WebKit would thicken a face that is bold already. */
@supports (-moz-appearance: none) or (background: -webkit-named-image(any)) {
  body {
    font-synthesis-weight: none;
  }
}
:where([role='button'], [role='tab'], [role='radio'], [role='checkbox']) {
  cursor: pointer;
  touch-action: manipulation;
  /* A tap would leave an unseen caret, whose place is then worked out again in every frame. */
  -webkit-user-select: none;
  user-select: none;

  &:active:not([aria-disabled]) {
    opacity: 0.6;
  }
}
[aria-disabled='true'] {
  cursor: default;
}
/* Covered screens are out of the keyboard's reach. */
[aria-hidden='true'] :is(main, nav) {
  visibility: hidden;
}
/* Hiding its overflow would make a scrolling box of each bar in a month, which doubles the painting. */
[role='radiogroup'] [aria-hidden='true'] > [dir='auto'] {
  overflow: clip;
}
