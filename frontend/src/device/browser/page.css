html:lang(ko) {
  word-break: keep-all;
}
/* A ring in two tones shows on any theme. Text fields draw their own. */
:where(button, [role]) {
  outline-offset: 1px;
}
:is(button, [role]):focus-visible,
[role='group']:has([type='range']:focus-visible):not(:has([role='group'])) {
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
  overflow: visible clip !important;
}
/* Firefox and WebKit would thicken a face that is bold already. */
@supports (-moz-appearance: none) or (background: -webkit-named-image(any)) {
  body {
    font-synthesis-weight: none;
  }
}
:where([role='button'], [role='tab'], [role='radio'], [role='checkbox']) {
  /* A long press would select the label. */
  -webkit-user-select: none;
  user-select: none;
}
/* A switch has its thumb inside its track, as on phones, and a target that a finger can hit. */
[data-checked] {
  > :first-child {
    height: 100%;
  }
  > :nth-child(2) {
    scale: 0.78;
    box-shadow: none !important;
  }
  > input {
    top: -10px;
    height: 44px;
    border-radius: 12px;
  }
}
/* Covered screens are out of the keyboard's reach. */
[aria-hidden='true'] :is(main, nav) {
  visibility: hidden;
}
/* Hiding its overflow would make a scrolling box of each bar and block in a calendar, which doubles the painting. */
button[data-block],
[data-block] > [dir='auto'],
[role='radiogroup'] [aria-hidden='true'] > [dir='auto'] {
  overflow: clip;
}
[data-block] > [dir='auto'] {
  text-overflow: clip;
}
