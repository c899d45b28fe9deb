import { HOUR, toIso } from '@field-agent/domain';
import type { Phone } from '@field-agent/sync';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly, usePhone, useToday, useView } from '../../phone/context';
import { explainFailure, reportError, showError } from '../../phone/errors';
import { Choices } from '../../ui/Choices';
import { formatMoment } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';

const SLOT = HOUR / 2;
const LONGEST_SHIFT = 14 * HOUR;

function useSetDuty(): [asking: boolean, setDuty: (duty: Parameters<Phone['setDuty']>[0]) => void] {
  const { t } = useTranslation();
  const phone = usePhone();
  const [asking, ask] = useTransition();
  return [
    asking,
    (duty) =>
      ask(async () => {
        const result = await phone.setDuty(duty).catch(reportError);
        if (result && result.kind !== 'ok') showError(t('Not changed. {{cause}}', { cause: explainFailure(result) }));
      }),
  ];
}

export function AvailabilityToggle(): ReactNode {
  const { t } = useTranslation();
  const available = useView((view) => view.agent()?.available ?? false);
  const [asking, setDuty] = useSetDuty();
  if (useIsReadOnly()) return null;
  return (
    <Switch
      label={t('Available')}
      text={available ? t('Available') : t('Unavailable')}
      checked={available}
      busy={asking}
      onChange={(checked) => setDuty({ available: checked })}
    />
  );
}

export function ShiftEndRow(): ReactNode {
  const { t } = useTranslation();
  const { view } = usePhone();
  const today = useToday();
  const endsAt = useView(() => view.agent()?.shiftEndsAt ?? null);
  const [, setDuty] = useSetDuty();
  const [slots, setSlots] = useState<string[]>();
  const name = (time: string | null): string => (time === null ? t('No set time') : formatMoment(time, today));

  function open(): void {
    const first = Math.floor(view.serverNow() / SLOT) + 1;
    setSlots(Array.from({ length: LONGEST_SHIFT / SLOT }, (_, index) => toIso((first + index) * SLOT)));
  }

  function choose(shiftEndsAt: string | null): void {
    setDuty({ shiftEndsAt });
    setSlots(undefined);
  }

  return (
    <>
      <ListRow glyph={Clock} caption={t('Shift ends at')} text={name(endsAt)} onPress={open} />
      {slots && (
        <Sheet title={t('Shift ends at')} onClose={() => setSlots(undefined)}>
          <Text colour="quiet">{t('Dispatch plans your work to fit it.')}</Text>
          <Choices
            label={t('Shift ends at')}
            options={[null, ...slots].map((value) => ({ value, label: name(value) }))}
            value={endsAt}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
