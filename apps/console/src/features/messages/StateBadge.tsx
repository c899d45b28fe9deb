import { Badge } from '@mantine/core';
import { Check, Clock, Minus, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

const TONES = {
  good: { color: 'sign', Icon: Check },
  waiting: { color: 'blue', Icon: Clock },
  off: { color: 'gray', Icon: Minus },
  bad: { color: 'red', Icon: TriangleAlert },
};

export type State = { tone: keyof typeof TONES; label: string };

export function StateBadge({ tone, label }: State): ReactNode {
  const { color, Icon } = TONES[tone];
  return (
    <Badge color={color} miw="max-content" leftSection={<Icon size={13} />}>
      {label}
    </Badge>
  );
}
