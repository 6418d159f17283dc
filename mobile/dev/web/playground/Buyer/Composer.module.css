.composer {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 5px;
  padding: 10px;
  border-top: 1px solid var(--rule);

  input {
    flex: 1;
  }
}

.suggestions {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
  width: 100%;

  button {
    min-height: 30px;
    padding: 0 8px;
    border: 1px solid var(--chosenEdge);
    border-radius: 8px;
    background: var(--chosen);
    color: var(--chosenText);
    font-size: 12px;

    @media (pointer: coarse) {
      min-height: 44px;
    }
  }
}
