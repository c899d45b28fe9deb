import type { BoardTask, TaskTemplate } from '@field-agent/contract';

export function hasGoodsOnBoard({ status, templateId }: BoardTask, templates: TaskTemplate[]): boolean {
  const isVisit = (): boolean => templates.some(({ id, serviceVisit }) => id === templateId && serviceVisit);
  return (status === 'picked_up' || status === 'delivered') && !isVisit();
}
