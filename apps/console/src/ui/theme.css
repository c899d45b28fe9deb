body {
  font-variant-numeric: tabular-nums;
}

/* Overpass sits high in its line, which shows wherever a label is centred in a box. */
.mantine-Button-label,
.mantine-Badge-label,
.mantine-NavLink-body,
.mantine-Menu-itemLabel,
input.mantine-Input-input {
  padding-top: 0.15em;
}

.mantine-Button-root,
.mantine-InputWrapper-label,
.mantine-Fieldset-legend {
  font-weight: 700;
}

.mantine-Badge-root {
  flex-shrink: 0;
  height: 1.4rem;
  padding-inline: 0.45rem;
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
}

.mantine-Table-thead th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}

.mantine-Table-thead tr {
  border-bottom: 2px solid var(--mantine-color-text);
}

.mantine-Popover-dropdown,
.mantine-Menu-dropdown {
  border-color: var(--mantine-color-default-border);
}

.mantine-Alert-root {
  border-inline-start: 4px solid currentColor;
}

/* Whatever takes the focus is scrolled clear of the bars that stick above and below it. */
html,
.mantine-Modal-content {
  scroll-padding-block: 5rem;
}
