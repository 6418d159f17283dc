.guide {
  display: flex;
  flex-wrap: wrap;
  grid-area: guide;
  gap: 10px 20px;
  justify-content: space-between;

  h1 {
    display: flex;
    gap: 8px;
    align-items: center;
    font-size: 18px;

    span {
      color: var(--muted);
      font-weight: 400;
    }
  }

  ol {
    display: flex;
    flex-wrap: wrap;
    gap: 5px 15px;

    @media (width < 1100px) {
      gap: 5px 10px;
      font-size: 12px;
    }
  }

  li {
    display: flex;
    gap: 5px;
    align-items: center;
    color: var(--muted);
    counter-increment: step;

    /* A step is done unless it is the current one or comes after it. */
    &::before {
      width: 22px;
      border-radius: 50%;
      background: var(--successTint);
      color: var(--text);
      font-size: 12px;
      line-height: 22px;
      text-align: center;
      content: '✓';
    }
  }

  [aria-current='step'] {
    color: var(--text);
    font-weight: 700;

    &::before {
      background: var(--primary);
      color: var(--onPrimary);
      content: counter(step);
    }

    ~ li::before {
      background: var(--neutralTint);
      content: counter(step);
    }
  }
}

.advice {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 20px;
  align-items: center;
  width: 100%;
  min-height: 68px;
  padding: 10px 15px;
  border: 1px solid var(--chosenEdge);
  border-radius: 8px;
  background: var(--chosen);
  color: var(--chosenText);
  font-size: 16px;

  > div {
    flex: 1 1 260px;
  }

  &[data-step='done'] {
    border-color: transparent;
    background: var(--successTint);
    color: var(--text);
  }
}
