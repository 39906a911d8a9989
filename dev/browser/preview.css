/* A phone swaps the left and right alignment of Text in a right-to-left layout. */
html[dir='rtl'] .text-left {
  text-align: right;
}

html[dir='rtl'] .text-right {
  text-align: left;
}

/* A phone draws no focus ring, and its inputs shrink with their row. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* Holds the app at phone width on a desktop. The transform keeps modals inside that column. */
html {
  background: var(--color-border);
}

body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores the thumbColor of a Switch that is on. */
div:has(+ input[role='switch']) {
  background-color: var(--color-white) !important;
}

/* A phone draws the track of a Switch around its thumb. */
div:has(+ div + input[role='switch']) {
  inset: -3px;
  width: auto;
  height: auto;
  border-radius: 13px !important;
}
