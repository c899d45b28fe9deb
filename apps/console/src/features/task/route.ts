import type { OfficeTask } from '@field-agent/contract';
import { type Point, type Stop, stopsOf } from '@field-agent/domain';
import { MAP_COLORS, type MapPin } from '../../ui/StreetMap.tsx';
import { initialsOf } from './wording.ts';

export const STOP_LETTERS: Record<Stop['kind'], string> = { pickup: 'P', drop: 'D' };

export function stopPins(task: OfficeTask): MapPin[] {
  return stopsOf(task).flatMap(({ kind, point, address }) =>
    point ? [{ ...point, id: kind, text: STOP_LETTERS[kind], title: address, standsOut: true }] : [],
  );
}

export function agentPin(id: string, name: string, { lat, lng }: Point): MapPin {
  return { id, lat, lng, title: name, text: initialsOf(name), color: MAP_COLORS.ink };
}
