.today {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, min(58%, 56rem)) minmax(0, 1fr);
  height: calc(100dvh - var(--gantry-height) - var(--banner-height, 0px));
  min-height: 30rem;
}

.board,
.side {
  display: flex;
  flex-direction: column;
}

.board {
  container-type: inline-size;
}

.side {
  border-inline-start: 1px solid var(--rule);
}

.panels {
  position: relative;
  flex: 0 0 46%;
  border-top: 1px solid var(--rule);
  contain: strict;

  > * {
    position: absolute;
    inset: 0;
  }

  /* Unlike `display: none` it keeps its layout, and so comes back at once. */
  [data-covered] {
    content-visibility: hidden;
  }
}

.panel {
  height: 100%;
  overflow-y: auto;
  padding: 0.9rem 1rem;
}

.agent {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto 4.5rem;
  align-items: center;
  gap: 0.6rem;
  width: 100%;
  height: 2.25rem;
  padding: 0 0.4rem;
  border: 0;
  border-radius: 5px;
  background: none;
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-align: start;
  cursor: pointer;
  content-visibility: auto;

  &:hover {
    background: var(--ground);
  }

  &[aria-pressed='true'] {
    background: var(--mantine-color-sign-light);
  }

  > :last-child {
    justify-self: end;
  }
}

.initials {
  width: 1.65rem;
  border: 1px solid var(--rule);
  border-radius: 50%;
  background: var(--ink);
  color: white;
  font-size: 0.6875rem;
  font-weight: 700;
  line-height: 1.55rem;
  text-align: center;
}

@media (width < 62em) {
  .today {
    display: flex;
    flex-direction: column;
    height: auto;
  }

  .board {
    height: calc(92dvh - var(--gantry-height));
    min-height: 30rem;
  }

  .side {
    height: 90dvh;
    border-top: 2px solid var(--mantine-color-text);
  }
}

.legend {
  position: absolute;
  inset: 0.6rem auto auto 0.6rem;
  display: flex;
  flex-wrap: wrap;
  gap: 0 0.75rem;
  max-width: calc(100% - 4rem);
  padding: 0.25rem 0.55rem 0.1rem;
  border-radius: 5px;
  background: var(--mantine-color-body);
  font-size: var(--mantine-font-size-xs);
  pointer-events: none;

  i {
    display: inline-block;
    width: 0.65rem;
    height: 0.65rem;
    border: 1px solid;
    border-radius: 50%;
  }
}

.tally {
  display: flex;
  flex: none;
  overflow-x: auto;
  padding-inline: 0.5rem;
  border-bottom: 2px solid var(--mantine-color-text);

  button {
    flex: 1 0 auto;
    padding: 0.45rem 0.55rem 0.3rem;
    border-radius: 5px 5px 0 0;
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    outline-offset: -2px;

    b {
      display: block;
      font-size: 1.35rem;
      font-weight: 800;
      line-height: 1.1;
    }

    &:hover {
      background: var(--ground);
    }

    &[data-warns] {
      background: var(--warning);
      color: var(--ink);
    }

    &[aria-pressed='true'] {
      background: var(--mantine-color-text);
      color: var(--mantine-color-body);
      outline-color: var(--warning);
    }
  }
}

.tickBar {
  flex: none;
  min-height: 2.75rem;
  padding: 0.35rem 1rem;
  border-bottom: 1px solid var(--rule);
}

.scroller {
  flex: 1;
  overflow-y: auto;
  contain: strict;

  ul {
    position: relative;
    margin: 0;
    padding: 0;
    list-style: none;
  }

  li {
    position: absolute;
    inset-inline: 0;
    border-bottom: 1px solid var(--rule);
    contain: strict;
  }
}

.heading {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  height: 100%;
  margin: 0;
  padding: 0.15rem 1rem 0;
  background: var(--ground);
  font-size: var(--mantine-font-size-sm);
  font-weight: 800;

  span {
    color: var(--mantine-color-dimmed);
    font-weight: 600;
  }
}

.row {
  position: relative;
  display: grid;
  grid-template-columns: 1.25rem 9.25rem minmax(0, 1fr) auto 8rem;
  align-items: center;
  gap: 0.75rem;
  height: 100%;
  padding-inline: 1rem;
  font-size: var(--mantine-font-size-sm);

  &:hover {
    background: var(--ground);
  }

  &[data-selected] {
    background: var(--mantine-color-sign-light);
    box-shadow: inset 4px 0 var(--mantine-color-sign-text);
  }

  > * {
    min-width: 0;
  }

  a,
  input {
    position: relative;
    z-index: 1;
  }
}

.tick {
  width: 1.1rem;
  height: 1.1rem;
  margin: 0;
  accent-color: var(--mantine-color-sign-filled);
  cursor: pointer;
}

/* Its click area is the whole row. */
.opener {
  min-width: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  cursor: pointer;
  outline: 0;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    outline: 2px solid var(--mantine-color-sign-text);
    outline-offset: -2px;
  }
}

.line,
.quiet {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.quiet {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.notice {
  grid-column: 2 / -2;
  min-width: 0;
}

@container (width < 40rem) {
  .row {
    grid-template-columns: 1.25rem 5.75rem minmax(0, 1fr) auto;
    gap: 0.5rem;
  }

  .concern:empty,
  .concern:not(:empty) + * {
    display: none;
  }

  .concern + * {
    max-width: 7rem;
  }
}
