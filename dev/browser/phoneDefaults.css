/* A phone draws no focus ring around a text input; the app outlines the focused field itself. */
input:focus {
  outline: none;
}

/* As in React Native's layout, where nothing shrinks unless it asks to. */
svg {
  flex-shrink: 0;
}
