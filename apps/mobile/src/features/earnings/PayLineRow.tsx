import type { ShownPayLine } from '@field-agent/sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { formatMoney, formatTime } from '../../ui/format';
import { RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';

export function PayLineRow({ line }: { line: ShownPayLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <RuledRow testID="pay-line">
      <Row spread>
        <Row wrap>
          <Text colour="quiet">{formatTime(line.at)}</Text>
          {line.serviceCode !== null && <Shield code={line.serviceCode} />}
          {line.kind === 'adjustment' && <Chip glyph={Pencil} tone="info" label={t('Adjustment')} />}
        </Row>
        <Text type="title">{formatMoney(line)}</Text>
      </Row>
      {line.reason !== null && <Text>{line.reason}</Text>}
      {line.unsent === true && (
        <Row>
          <Chip glyph={CloudUpload} tone="warning" label={t('Pending sync')} />
        </Row>
      )}
    </RuledRow>
  );
}
