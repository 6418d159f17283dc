.backstage {
  composes: panel from '../Controls/controls.module.css';

  nav {
    display: flex;
    flex: 0 0 50px;
    border-bottom: 1px solid var(--rule);
  }

  a {
    flex: 1;
    align-content: center;
    border-block: 2px solid transparent;
    outline-offset: -4px;
    color: var(--muted);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
  }

  [aria-current='true'] {
    border-bottom-color: var(--primary);
    color: var(--primary);
  }
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 15px;
  padding: 15px;
  overflow-y: auto;

  > * {
    flex: none;
  }
}

.mail {
  padding-bottom: 15px;
  border-bottom: 1px solid var(--rule);

  summary {
    display: grid;
    cursor: pointer;
  }

  output {
    display: block;
    margin-top: 10px;
    padding: 10px;
    border-radius: 8px;
    background: var(--row);
    font-size: 24px;
    font-weight: 700;
    letter-spacing: 5px;
    text-align: center;
    user-select: all;
  }

  p {
    margin-top: 10px;
    color: var(--textSecondary);
    white-space: pre-wrap;
  }
}
