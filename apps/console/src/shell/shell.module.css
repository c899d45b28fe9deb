/* The overhead sign of a motorway: green, with a white keyline. */
.gantry {
  position: sticky;
  top: 0;
  z-index: 100;
  display: flex;
  align-items: center;
  gap: clamp(0.5rem, 2vw, 1.5rem);
  height: var(--gantry-height);
  padding: 0 1rem 5px;
  background: var(--sign);
  color: white;

  &::after {
    content: '';
    position: absolute;
    inset: auto 0 3px;
    border-top: 2px solid white;
  }

  :focus-visible {
    outline: 2px solid var(--warning);
    outline-offset: 1px;
  }
}

.lane {
  display: flex;
  align-items: center;
  gap: 0.45rem;
  height: 2.1rem;
  padding-inline: 0.7rem;
  border-radius: 5px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;

  span {
    padding-top: 0.15em;
  }

  &:hover {
    background: rgb(255 255 255 / 14%);
  }

  &[aria-current] {
    background: white;
    color: var(--sign);
  }
}

.skip:not(:focus) {
  position: absolute;
  top: -10rem;
  background: var(--sign);
}

.offline {
  position: fixed;
  bottom: 1rem;
  left: 50%;
  z-index: 400;
  padding: 0.55rem 1rem 0.4rem;
  border: 2px solid var(--ink);
  border-radius: 5px;
  background: var(--warning);
  color: var(--ink);
  font-weight: 700;
  translate: -50%;
}

.settings {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: calc(100dvh - var(--gantry-height) - var(--banner-height, 0px));

  > nav {
    padding: 0 0.75rem 0.5rem;
    border-inline-end: 1px solid var(--rule);
    background: var(--ground);

    a {
      padding-block: 0.15rem;
      border-radius: 5px;
      font-weight: 600;
      white-space: nowrap;
    }
  }

  @media (width < 62em) {
    display: block;

    > nav {
      display: flex;
      overflow-x: auto;
      padding: 0.5rem;

      a {
        flex: none;
        width: auto;
        padding-block: 0.4rem;
      }
    }
  }
}

@media print {
  .gantry,
  .offline {
    display: none;
  }
}
