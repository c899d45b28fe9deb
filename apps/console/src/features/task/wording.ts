import type { BoardTask } from '@field-agent/contract';

export function customerOf({ customerName, customerAddress, erasedAt }: BoardTask): string {
  return erasedAt ? 'Customer erased' : customerName || customerAddress || 'A pin on the map';
}

export function initialsOf(name: string): string {
  const initials = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? ['?'];
  return `${initials[0]}${initials.length > 1 ? initials.at(-1) : ''}`.toUpperCase();
}
