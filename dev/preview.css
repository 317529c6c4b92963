/* Browser decorations that a phone does not draw. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: #fff !important;
}

/* Yoga lets text shrink below its longest word. */
:where(div[dir]) {
  min-width: 0;
}

.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #d9d6cd;
  color: #1d2621;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 8px solid #111;
  border-radius: 48px;
}

.preview aside {
  width: 400px;
  overflow: auto;
  overflow-wrap: anywhere;
}

.preview section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

.preview h2 {
  margin: 0 0 8px;
  font-size: 14px;
}

.preview button,
.preview select {
  margin: 0 6px 6px 0;
}

.preview label {
  display: block;
}
