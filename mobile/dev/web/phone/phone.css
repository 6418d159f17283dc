/* Android's system font. A desktop's own can be far wider than any phone's. */
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--page);
}

#app {
  display: flex;
}

#notifications button {
  position: fixed;
  top: 10px;
  left: 10px;
  display: grid;
  gap: 2px;
  width: calc(100% - 20px);
  padding: 10px 15px;
  border: 0;
  border-radius: 15px;
  background: var(--text);
  color: var(--page);
  font:
    14px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
  transition: translate 0.25s ease-out;

  @starting-style {
    translate: 0 -120%;
  }
}
