/*
 * The browser has no form sheet, so React Navigation shows each one as a full page. These rules present
 * it as a phone does. They select the route's scene, which is three levels above the `Sheet` component.
 */
div:has(> div > div > [role='dialog']) {
  background-color: rgb(0 0 0 / 45%) !important;
}

div:has(+ div > div > div > [role='dialog']) {
  display: flex !important;
}

div:has(> [role='dialog']) {
  background-color: transparent !important;
  align-items: center;
  justify-content: flex-end;
}

[role='dialog'] {
  width: 100%;
  max-width: 640px;
  overflow: hidden;
  border-radius: 28px 28px 0 0;
}

[role='dialog']::before {
  content: '';
  position: absolute;
  top: 7px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: rgb(128 128 128 / 40%);
}
