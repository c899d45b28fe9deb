import type { BoardTask, TaskTemplate } from '@field-agent/contract';
import { carriesGoods } from '@field-agent/domain';

export function hasGoodsOnBoard({ status, templateId }: BoardTask, templates: TaskTemplate[]): boolean {
  return carriesGoods({
    status,
    serviceVisit: templates.some(({ id, serviceVisit }) => id === templateId && serviceVisit),
  });
}
