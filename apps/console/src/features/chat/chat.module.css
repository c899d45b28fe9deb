.chat {
  display: grid;
  grid-template-columns: 20rem minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
  height: calc(100dvh - var(--gantry-height) - var(--banner-height, 0px) - 8rem);
  min-height: 22rem;

  @media (width < 48em) {
    grid-template-columns: minmax(0, 1fr);
    grid-template-rows: auto minmax(0, 1fr);
  }
}

.threads {
  overflow-y: auto;

  @media (width < 48em) {
    max-height: 8rem;
  }
}

/* Reversed, so that it opens at the newest message and stays there. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  overflow-y: auto;
  padding-block: var(--mantine-spacing-sm);
  border-block: 1px solid var(--rule);
}

.message {
  align-self: start;
  max-width: min(36rem, 85%);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: 1px solid var(--rule);
  border-radius: var(--mantine-radius-md);
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  &[data-by='office'] {
    align-self: end;
    background: var(--mantine-color-sign-light);
  }
}
