/* Pages that fill the window leave this much room. */
main:has(> .banner) {
  --banner-height: 2.75rem;
}

.banner {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--banner-height);
  padding: 0.35rem 1rem;
  background: var(--warning);
  color: var(--ink);

  > :not(strong) {
    flex: none;
  }

  @media print {
    display: none;
  }
}
