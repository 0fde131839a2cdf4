body {
  background: #03040e;
  color-scheme: dark;
}

/* A phone's scroll indicators take no space. */
body:not(.desktop) * {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
