import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSettings } from '../../api/office.ts';

/** A business without teams does not see it. */
export function TeamSelect(props: SelectProps): ReactNode {
  const { teams } = useSettings();
  if (teams.length === 0) return null;
  return (
    <Select
      placeholder="Any team"
      clearable
      allowDeselect
      data={teams.map(({ id, name }) => ({ value: id, label: name }))}
      {...props}
    />
  );
}
