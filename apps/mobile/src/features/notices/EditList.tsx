import type { Task } from '@field-agent/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../phone/context';
import { formatMoment } from '../../ui/format';
import { Text } from '../../ui/Text';

type Field = Task['edits'][number]['field'];

const TIMES: Field[] = ['scheduledStart', 'scheduledEnd', 'readyAt'];
/** Their values mean nothing to a reader. */
const UNREADABLE: Field[] = ['dropLat', 'dropLng', 'pickupLat', 'pickupLng', 'templateId'];
/** A new address says enough. */
const ADDRESS_OF_PIN: Partial<Record<Field, Field>> = {
  dropLat: 'customerAddress',
  dropLng: 'customerAddress',
  pickupLat: 'pickupAddress',
  pickupLng: 'pickupAddress',
};

export function EditList({ edits }: { edits: Task['edits'] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const labels = fieldLabels(t);
  const news = edits.filter(({ field }) => !edits.some((other) => other.field === ADDRESS_OF_PIN[field]));
  const byLabel = new Map(news.map((edit) => [labels[edit.field], edit]));

  function show(field: Field, value: string | number | null): string {
    if (value === null || value === '') return t('none');
    return TIMES.includes(field) ? formatMoment(String(value), today) : String(value);
  }

  return [...byLabel].map(([label, { field, from, to }]) => (
    <View key={label}>
      <Text type="label" colour="warning">
        {label}
      </Text>
      {!UNREADABLE.includes(field) && (
        <>
          <Text colour="warning">{t('Was: {{value}}', { value: show(field, from) })}</Text>
          <Text type="title">{t('Now: {{value}}', { value: show(field, to) })}</Text>
        </>
      )}
    </View>
  ));
}

function fieldLabels(t: TFunction): Record<Field, string> {
  return {
    templateId: t('The template has changed'),
    customerName: t('Customer'),
    customerPhone: t("Customer's phone"),
    customerAddress: t("Customer's address"),
    dropLat: t('The drop-off has moved on the map'),
    dropLng: t('The drop-off has moved on the map'),
    merchantName: t('Merchant'),
    merchantPhone: t("Merchant's phone"),
    pickupAddress: t('Pickup address'),
    pickupLat: t('The pickup has moved on the map'),
    pickupLng: t('The pickup has moved on the map'),
    scheduledStart: t('Earliest time'),
    scheduledEnd: t('Latest time'),
    readyAt: t('Ready for pickup'),
    fee: t('Fee'),
    currency: t('Currency'),
    dispatchNotes: t('Notes from dispatch'),
    cashToCollect: t('Cash to collect'),
    cashCurrency: t('Currency of the cash'),
    barcodes: t('Barcodes'),
  };
}
