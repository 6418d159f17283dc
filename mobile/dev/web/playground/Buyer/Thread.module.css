.thread {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 10px;
  overflow-y: auto;
  outline-offset: -2px;

  @media (prefers-reduced-motion: no-preference) {
    scroll-behavior: smooth;
  }
}
