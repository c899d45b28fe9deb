:root {
  color-scheme: light dark;
  --ground: light-dark(#f1f3f0, #0d1210);
  --surface: light-dark(#fff, #1a211e);
  --text: light-dark(#101714, #f3f6f4);
  --quiet: light-dark(#3f4a45, #bac5bf);
  --rule: light-dark(#d3d9d5, #323c37);
  --outline: light-dark(#66726c, #85918b);
  --good: light-dark(#00553a, #8fe3ba);
}

body {
  margin: 0 auto;
  padding: 1rem 1rem 2rem;
  max-width: 30rem;
  background: var(--ground);
  color: var(--text);
  font:
    500 1.0625rem / 1.4 'Overpass Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body,
main,
section,
footer {
  display: grid;
  gap: 1rem;
}
:is(section, footer):empty,
[hidden] {
  display: none;
}
h1,
h2,
p,
ol {
  margin: 0;
}
h1,
h2,
strong,
summary {
  font-weight: 800;
}
h2 {
  font-size: 1.0625rem;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
}

.shield {
  flex: none;
  padding: 0.2rem 0.5rem 0.05rem;
  border: 2px solid;
  border-radius: 6px 6px 14px 14px;
  background: var(--surface);
  font-size: 0.9375rem;
}

.sign {
  padding: 1.75rem 1.5rem 1.5rem;
  border-radius: 16px;
  outline: 2px solid #fff;
  outline-offset: -7px;
  background: #00553a;
  color: #fff;

  &.blue {
    background: #0f3a82;
  }
  &.red {
    background: #8c1410;
  }
  h1 {
    margin-bottom: 0.25rem;
    font-size: 2rem;
    line-height: 1.15;
  }
}

.quiet {
  color: var(--quiet);
}
.languages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 0.9375rem;

  a {
    padding: 0.75rem 0.5rem;
    color: var(--quiet);
  }
}
.large {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
}
.ruled {
  padding-top: 1rem;
  border-top: 1px solid var(--rule);
}
.address {
  user-select: all;
}

.warning {
  padding: 0.75rem 1rem;
  border-radius: 10px;
  background: light-dark(#fff0bf, #3a2c00);
  color: light-dark(#573a00, #ffdf80);

  &::before {
    content: '⚠\FE0E  ' / '';
  }
}

.button {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  min-height: 56px;
  padding: 0.625rem 1rem 0.375rem;
  border: 2px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  font-weight: 800;
  text-align: center;
  text-decoration: none;

  &.main {
    min-height: 72px;
    border-color: #101714;
    background: #ffd21f;
    color: #101714;
    font-size: 1.3125rem;
  }
  &:active {
    opacity: 0.7;
  }
}

/* Stops joined by a dashed lane marking. */
.lane {
  padding: 0;
  list-style: none;
  counter-reset: stop;

  li {
    position: relative;
    display: grid;
    gap: 0.375rem;
    padding-block: 0.1875rem 1.25rem;
    padding-inline-start: 2.75rem;
    counter-increment: stop;
  }
  li:last-child {
    padding-bottom: 0.25rem;
  }
  li::before {
    content: counter(stop);
    position: absolute;
    inset-inline-start: 0;
    top: 0;
    box-sizing: border-box;
    width: 1.75rem;
    height: 1.75rem;
    border: 2px solid;
    border-radius: 50%;
    background: var(--surface);
    font-size: 0.9375rem;
    font-weight: 800;
    line-height: 1.7rem;
    text-align: center;
  }
  li:not(:last-child)::after {
    content: '';
    position: absolute;
    inset-block: 1.9rem 0.15rem;
    inset-inline-start: calc(0.875rem - 1.5px);
    border-inline-start: 3px dashed var(--outline);
  }
  .ahead {
    color: var(--quiet);
  }
  .present {
    font-weight: 800;
  }
  :is(.passed, .present)::before {
    border-color: var(--good);
    background: var(--good);
    color: var(--ground);
  }
  .passed::before {
    content: '✓';
  }
  li.passed:not(:last-child)::after {
    border-inline-start: 3px solid var(--good);
  }
}

.map {
  height: 18rem;
  border: 1px solid var(--rule);
  border-radius: 10px;
  background: var(--surface);
}

.folded {
  border-block: 1px solid var(--rule);
}
.folded summary {
  padding-block: 1rem;
  cursor: pointer;
}
.folded p {
  margin-bottom: 1rem;
}
