.playground {
  display: grid;
  grid-template: 'guide' 'phone' 720px 'stage' / 100%;
  gap: 15px 20px;
  max-width: 1600px;
  margin: auto;
  padding: 15px 10px;
}

.stage {
  display: flex;
  flex-wrap: wrap;
  grid-area: stage;
  gap: 15px;

  > section {
    flex: 1 1 250px;
    height: 560px;
  }
}

.waiting {
  margin: auto;
  color: var(--muted);
}

@media (width >= 760px) {
  .playground {
    grid-template: 'phone guide' auto 'phone stage' minmax(0, 1fr) / 380px 1fr;
    padding-inline: 20px;
  }
}

/* From here all three panels fit beside the phone, and only they scroll. */
@media (width >= 1220px) {
  .playground {
    height: clamp(580px, 100vh, 900px);
  }

  .stage > section {
    height: 100%;
  }
}
