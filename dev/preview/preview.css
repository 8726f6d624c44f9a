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

/* react-native-web ignores `thumbColor` while a switch is on. Phones apply it in both states. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* `fontScale.ts` sets the class and the variables. */
.scaled-text [data-font-scale] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
