/* A right-to-left phone reads a Text's `textAlign: 'left'` as the start side. A browser does not. */
[class*='fdjqy7'] {
  text-align: start !important;
}

/* A phone's switch keeps its thumb's colour when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

input:focus,
textarea:focus {
  outline: none;
}
