import type { Settings, Staff } from '@field-agent/contract';
import { createContext, use } from 'react';

// The shell loads both before it shows any page.
export const SettingsContext = createContext<Settings | undefined>(undefined);
export const MeContext = createContext<Staff | undefined>(undefined);

export function useSettings(): Settings {
  return use(SettingsContext) ?? outsideTheShell();
}

export function useMe(): Staff {
  return use(MeContext) ?? outsideTheShell();
}

function outsideTheShell(): never {
  throw new Error('Only a page inside the shell knows the office');
}
