* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: var(--list);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

h2 {
  font-size: 16px;
}

small {
  color: var(--muted);
  font-size: 12px;
}

img {
  display: block;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }

  &:disabled {
    opacity: 0.4;
    cursor: default;
  }
}

select,
input[type='text'] {
  height: 44px;
  padding: 0 10px;
  border: 1px solid var(--rule);
  border-radius: 5px;
  background: var(--page);
  text-overflow: ellipsis;
}

::placeholder {
  color: var(--muted);
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}
