/* A phone draws no focus ring and no scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
