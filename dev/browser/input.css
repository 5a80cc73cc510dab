/* A phone draws no focus ring around a text input; the app outlines the focused field itself. */
input:focus {
  outline: none;
}
