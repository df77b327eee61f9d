/* The browser's versions of the system UI that a device provides. */

.preview-dialog,
.preview-toast,
.preview-notifications article {
  box-sizing: border-box;
  border: 0;
  border-radius: 16px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
  font:
    15px/21px PlusJakartaSans_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.preview-dialog,
.preview-notifications article {
  --action-color: CanvasText;
  width: min(340px, 100vw - 32px);
  padding: 20px 20px 8px;
  background: color-mix(in srgb, Canvas 90%, white);
  color: CanvasText;
}

.preview-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.preview-notifications {
  position: fixed;
  top: 16px;
  left: 50%;
  display: grid;
  gap: 8px;
  transform: translateX(-50%);
  cursor: pointer;
}

.preview-toast {
  position: fixed;
  bottom: 8px;
  left: 50%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: min(560px, 100vw - 16px);
  min-height: 52px;
  padding: 4px 8px 4px 16px;
  transform: translateX(-50%);
}

[class^='preview-'] strong {
  font: 17px PlusJakartaSans_700Bold;
}

[class^='preview-'] p {
  margin: 8px 0;
}

[class^='preview-'] footer {
  text-align: right;
}

[class^='preview-'] button {
  flex-shrink: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--action-color);
  font: 15px PlusJakartaSans_700Bold;
  cursor: pointer;
}

/* Browser defaults that a device does not have. */

#root {
  user-select: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* gesture-handler turns touch scrolling off on each row that can be swiped. */
[data-testid$='-row'] {
  touch-action: pan-y !important;
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws a thin track. */
div:has(> input[role='switch']) {
  margin-right: 4px;
  scale: 1.25;
}

div:has(> input[role='switch']) > div:first-child {
  height: 24px;
  margin-inline: -2px;
  width: 44px;
  border-radius: 12px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
