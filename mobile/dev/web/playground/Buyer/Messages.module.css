.standing {
  display: flex;
  justify-content: space-between;
  padding: 0 15px;
  border-bottom: 1px solid var(--rule);
}

.sender {
  display: grid;
  gap: 5px;
  justify-items: center;
  padding: 10px;

  img {
    width: 56px;
    border-radius: 50%;
  }
}

.bubble {
  align-self: start;
  max-width: 88%;
  padding: 10px 12px;
  border-radius: 15px 15px 15px 5px;
  background: var(--row);
  white-space: pre-wrap;
  transition: translate 0.25s ease-out;

  @starting-style {
    translate: 0 15px;
  }

  a,
  button {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: 44px;
    margin-top: 10px;
    padding: 0 15px;
    border-radius: 8px;
    background: var(--page);
    color: var(--link);
    font-weight: 600;
    text-decoration: none;
  }
}

.ownBubble {
  composes: bubble;
  align-self: end;
  border-radius: 15px 15px 5px;
  background: var(--primary);
  color: var(--onPrimary);
}
