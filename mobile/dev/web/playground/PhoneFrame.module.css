.phone {
  --bezel: var(--text);

  display: grid;
  grid-area: phone;
  grid-template-rows: 25px minmax(0, 1fr) 15px;
  place-items: center;
  justify-self: center;
  width: min(380px, 100%);
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 40px;
  background: var(--page);

  /* The camera's island and the home bar. */
  &::before,
  &::after {
    width: 80px;
    height: 15px;
    border-radius: 8px;
    background: var(--bezel);
    content: '';
  }

  &::after {
    width: 110px;
    height: 4px;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  @media (prefers-color-scheme: dark) {
    --bezel: var(--rule);
  }

  @media (width >= 760px) {
    position: sticky;
    top: 15px;
    height: clamp(550px, 100vh - 30px, 870px);
  }
}
