/* Stops and steps lie along a dashed lane marking. */
.lane {
  --marker: 1.5rem;
  margin: 0;
  padding: 0;
  list-style: none;

  > li {
    position: relative;
    display: grid;
    grid-template-columns: var(--marker) minmax(0, 1fr) auto;
    gap: 0.75rem;
    overflow-wrap: anywhere;
    break-inside: avoid;

    &:not(:last-child) {
      padding-bottom: 0.75rem;

      &::before {
        content: '';
        position: absolute;
        inset-block: calc(var(--marker) + 2px) 2px;
        inset-inline-start: calc(var(--marker) / 2 - 1px);
        border-inline-start: 2px dashed currentColor;
        opacity: 0.55;
      }
    }
  }
}

.sign {
  padding: 1.1rem 1.25rem 1rem;
  border-radius: 0.75rem;
  background: var(--sign);
  color: white;
  outline: 2px solid white;
  outline-offset: -6px;

  a {
    color: inherit;
  }
}

.letter {
  height: var(--marker);
  border-radius: 50%;
  background: white;
  color: var(--sign);
  font-size: var(--mantine-font-size-sm);
  font-weight: 800;
  line-height: 1.7rem;
  text-align: center;
}

.dot {
  width: 0.75rem;
  height: 0.75rem;
  margin: 0.3rem auto;
  border: 0.375rem solid var(--mantine-color-sign-text);
  border-radius: 50%;

  &[data-status='declined'],
  &[data-status='cancelled'],
  &[data-status='assigned'],
  &:not([data-status]) {
    border: 2px solid var(--mantine-color-dimmed);
  }

  &[data-status='failed'] {
    border-color: var(--mantine-color-error);
  }
}

.sheet {
  max-width: 50rem;
  margin-inline: auto;

  img {
    break-inside: avoid;
  }
}

@media print {
  .screenOnly {
    display: none;
  }

  /* Paper is white, whatever the screen is. */
  :root:has(.sheet[class]) {
    --mantine-color-body: white;
    --mantine-color-text: black;
    --mantine-color-dimmed: #3f4a45;
    color-scheme: light;
  }
}
