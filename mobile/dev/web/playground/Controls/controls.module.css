.button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 0 10px;
  border: 1px solid var(--rule);
  border-radius: 5px;
  color: var(--primary);
  font-weight: 600;
}

.primary {
  composes: button;
  padding: 0 15px;
  border: 0;
  background: var(--primary);
  color: var(--onPrimary);
}

.problem {
  width: 100%;
  color: var(--danger);
  font-size: 12px;
}

.row {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  text-align: start;

  > span {
    flex: 1;
  }

  small {
    display: block;
  }

  select {
    width: 115px;
  }

  .button {
    width: 80px;
  }
}

.switch {
  composes: row;

  &::after {
    flex: none;
    width: 36px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, var(--page) 7px, transparent 8px) left /
      20px no-repeat color-mix(in srgb, var(--muted) 65%, var(--page));
    transition: background 0.15s;
    content: '';
  }

  &[aria-checked='true']::after {
    background-color: var(--primary);
    background-position: right;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--page);

  > header {
    display: flex;
    flex: 0 0 50px;
    gap: 5px;
    align-items: center;
    padding: 0 10px 0 15px;
    border-bottom: 1px solid var(--rule);

    h2 {
      flex: none;
    }

    select {
      flex: 1;
      padding: 0 5px;
      border: 0;
      color: var(--link);
      text-align: end;
    }
  }
}

.empty {
  display: grid;
  gap: 10px;
  justify-items: center;
  margin: auto;
  padding: 20px;
  color: var(--muted);
  text-align: center;
  text-wrap: balance;

  svg {
    height: 24px;
    overflow: visible;
    fill: currentColor;
  }
}
