import { useState } from 'react';
import { useToday } from './context';

/** Today, also past midnight, until the agent chooses another day. */
export function useChosenDay(): [day: string, choose: (day: string) => void] {
  const today = useToday();
  const [chosen, setChosen] = useState<string | null>(null);
  return [chosen ?? today, (day) => setChosen(day === today ? null : day)];
}
