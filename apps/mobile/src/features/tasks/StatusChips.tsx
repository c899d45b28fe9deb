import type { TaskStatus } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import type { Glyph } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import type { Tone } from '../../ui/theme';
import { statusLabel } from './wording';

const LOOKS: Record<TaskStatus, { glyph: Glyph; tone: Tone }> = {
  assigned: { glyph: Bell, tone: 'warning' },
  accepted: { glyph: Check, tone: 'info' },
  started: { glyph: Navigation, tone: 'info' },
  arrived_merchant: { glyph: MapPin, tone: 'info' },
  picked_up: { glyph: Package, tone: 'info' },
  delivered: { glyph: House, tone: 'info' },
  successful: { glyph: CheckCheck, tone: 'good' },
  declined: { glyph: X, tone: 'danger' },
  failed: { glyph: TriangleAlert, tone: 'danger' },
  cancelled: { glyph: Ban, tone: 'danger' },
};

export function StatusChips({ task }: { task: ShownTask }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Chip {...LOOKS[task.status]} label={statusLabel(t, task.status, task.serviceVisit)} />
      {task.unsent === 'pending' && <Chip glyph={CloudUpload} tone="warning" label={t('Pending sync')} />}
      {task.unsent === 'stuck' && <Chip glyph={TriangleAlert} tone="danger" label={t('Not sent')} />}
    </Row>
  );
}
