import type { Requirements } from '@field-agent/domain';
import type { TFunction } from 'i18next';

export function listRequirements(
  t: TFunction,
  { scan, pin, recipientName, photo, signature, fields = [] }: Requirements,
): string {
  return [
    scan && t('Barcodes'),
    pin && t("Customer's PIN"),
    recipientName && t("Recipient's name"),
    photo && t('Photo'),
    signature && t('Signature'),
    ...fields.filter(({ required }) => required).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(', ');
}
