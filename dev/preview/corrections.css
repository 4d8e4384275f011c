/* A right-to-left phone reads a Text's `textAlign: 'left'` as the start side. A browser does not. */
[class*='fdjqy7'] {
  text-align: start !important;
}

/* A phone's switch keeps its thumb's colour when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A phone's multiline input starts one line tall and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone's header cuts a long title short of its buttons. */
h1[aria-level='1'] {
  max-width: calc(100vw - 120px);
}

input:focus,
textarea:focus {
  outline: none;
}
