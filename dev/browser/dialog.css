.alert {
  box-sizing: border-box;
  width: min(300px, 100vw - 40px);
  padding: 22px 16px 16px;
  border: none;
  border-radius: 30px;
  outline: none;
  background: light-dark(#fbfbfa, #262b29);
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
  color: light-dark(#17211d, #f2efe6);
  font-family: Figtree-Medium, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

.alert::backdrop {
  background: rgb(0 0 0 / 40%);
}

.alert h2 {
  margin: 0 8px;
  font: 18px/24px Figtree-Bold;
}

.alert p {
  margin: 6px 8px 0;
  color: light-dark(#56625c, #b9c3bd);
  font-size: 15px;
  line-height: 21px;
  white-space: pre-line;
}

.alert form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.alert button {
  flex: 1 1 auto;
  min-width: calc(50% - 4px);
  min-height: 48px;
  padding: 0 16px;
  border: none;
  border-radius: 24px;
  background: light-dark(#e9eae8, #3a403d);
  color: inherit;
  font: 17px Figtree-SemiBold;
  cursor: pointer;
}

.alert button:active {
  opacity: 0.7;
}

.alert button[value='default'] {
  background: light-dark(#0f5a43, #6fd3ac);
  color: light-dark(#ffffff, #06261c);
}

.alert button[value='destructive'] {
  color: light-dark(#b3261e, #ff9c92);
}
