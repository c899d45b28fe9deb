.page {
  max-width: 80rem;
  margin-inline: auto;
  padding: clamp(1rem, 2.5vw, 2rem);

  &[data-wide] {
    max-width: none;
  }
}

.sectionHead {
  padding-bottom: 0.35rem;
  border-bottom: 2px solid var(--mantine-color-text);
}

.emptySign {
  display: grid;
  place-items: center;
  width: 3.25rem;
  height: 3.25rem;
  margin-bottom: 0.5rem;
  border-radius: 0.7rem;
  background: var(--sign);
  color: white;
  outline: 2px solid white;
  outline-offset: -5px;
}

.shield {
  display: inline-block;
  padding: 0.2em 0.45em 0.05em;
  border: 1.5px solid currentColor;
  border-radius: 0.25em 0.25em 0.7em 0.7em;
  color: var(--mantine-color-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 800;
  line-height: 1.25;
  text-decoration: none;
  white-space: nowrap;
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  vertical-align: middle;

  &:any-link:hover {
    border-color: var(--sign);
    background: var(--sign);
    color: white;
  }
}

.map {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  background: var(--ground);

  :global(.maplibregl-map) {
    height: 100%;
    font-family: inherit;
  }

  :global(.maplibregl-popup-content) {
    padding: 0.35rem 0.6rem 0.2rem;
    color: var(--ink);
    font-weight: 700;
    pointer-events: none;
  }

  :global(.maplibregl-canvas):focus-visible {
    outline: 3px solid var(--mantine-color-text);
    outline-offset: -3px;
  }
}

/* Where Enter would drop the pin. A pointer has no need of it. */
.sights {
  display: none;
  position: absolute;
  inset: 0;
  place-items: center;
  color: var(--ink);
  pointer-events: none;

  .map:has(canvas:focus-visible) & {
    display: grid;
  }

  svg {
    border-radius: 50%;
    background: #ffffff99;
  }

  p {
    position: absolute;
    inset: 3px auto auto 3px;
    padding: 0.25rem 0.5rem 0.1rem;
    background: var(--ground);
    color: var(--mantine-color-text);
  }
}

.facts {
  display: grid;
  grid-template-columns: 8.5rem minmax(0, 1fr);
  gap: 0.35rem 1rem;
  margin: 0;

  &:empty {
    display: none;
  }

  dt {
    color: var(--mantine-color-dimmed);
  }

  dd {
    margin: 0;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}

.buttonRow {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin-bottom: -0.75rem;
  padding-block: 0.75rem;
  border-top: 1px solid var(--rule);
  background: var(--mantine-color-body);
}
