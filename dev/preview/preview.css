body {
  background: #120e26;
}

/* A phone shows no scroll bars, and no focus ring around a text field. */
#root * {
  scrollbar-width: none;
}
#root input[dir] {
  outline: none;
}

/* A phone draws siblings in order. A browser draws a static element below positioned ones. */
svg {
  position: relative;
}

.workbench,
.lock-screen,
.notification {
  color: #f8f2ea;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color-scheme: dark;
  accent-color: #fec98d;
}
.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #08060f;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #2a2350;
  border-radius: 28px;
}

.panel {
  width: 330px;
  max-height: 100vh;
  overflow-y: auto;
}
.panel h1 {
  margin: 12px 4px;
  font-size: 17px;
}
.panel h2 {
  margin: 0;
  font-size: 13px;
}
.panel p {
  margin: 0;
  color: #b4abcb;
  font-size: 12px;
}
.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 10px;
  padding: 14px;
  border-radius: 16px;
  background: #1d1838;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #b4abcb;
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel .buttons button {
  flex-grow: 1;
}
.panel button,
.panel select,
.lock-screen button {
  padding: 5px 10px;
  border: 0;
  border-radius: 10px;
  background: #3a3168;
  color: #f8f2ea;
  font: inherit;
  cursor: pointer;
}
.panel button:active,
.panel button:disabled {
  opacity: 0.5;
}

.lock-screen {
  display: grid;
  flex: 1;
  place-content: center;
  background: #000;
  text-align: center;
}
.lock-screen time {
  font-size: 48px;
  font-weight: 200;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #3b3b42;
  text-align: left;
  cursor: pointer;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #f8f2ea !important;
}

/* Reanimated hides a view until its fade starts, and a hidden field cannot take focus. */
[role='dialog'] input {
  visibility: visible;
}

/* react-native-web ignores selectionColor. */
::selection {
  background: rgb(254 201 141 / 30%);
}
