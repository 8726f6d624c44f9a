/* A phone draws no focus ring and no scroll bar. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}
