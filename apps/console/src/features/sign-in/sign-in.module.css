.entrance {
  display: grid;
  grid-template-columns: minmax(18rem, 2fr) 3fr;
  min-height: 100dvh;
}

.sign {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 0.75rem;
  padding: 3.5rem;
  color: white;
  background: var(--sign);
  outline: 3px solid white;
  outline-offset: -1.25rem;
  font-size: 2.25rem;
  font-weight: 800;
  line-height: 1.1;
}

.form {
  place-self: center;
  width: min(100%, 29rem);
  padding: 2rem 1.25rem;
}

.legend.legend {
  width: 100%;
  border-bottom: 1px solid var(--rule);
  font-size: var(--mantine-font-size-lg);
  font-weight: 800;
}

@media (width < 48em) {
  .entrance {
    grid-template: auto 1fr / 100%;
  }

  .sign {
    flex-direction: row;
    justify-content: start;
    align-items: center;
    padding: 0.5rem 1rem;
    outline: 0;
    font-size: 1.25rem;
  }

  .form {
    align-self: start;
  }
}
