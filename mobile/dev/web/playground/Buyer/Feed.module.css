.thumbnails {
  display: flex;
  flex: none;
  gap: 5px;
  padding: 10px 10px 5px;
  overflow-x: auto;

  button {
    flex: 0 0 44px;
    padding: 1px;
    border: 2px solid transparent;
    border-radius: 8px;
  }

  [aria-pressed='true'] {
    border-color: var(--primary);
  }

  img {
    width: 100%;
    border-radius: 5px;
  }
}

/* It gives up height to the comments before the thread starts to scroll. */
.picture {
  width: 100%;
  min-height: 150px;
  border-radius: 5px;
  object-fit: cover;
}

.comments {
  display: grid;
  gap: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--rule);

  .comments {
    margin: 5px 0 0 5px;
    padding: 0 0 0 10px;
    border-top: 0;
    border-left: 2px solid var(--chosenEdge);
  }
}
