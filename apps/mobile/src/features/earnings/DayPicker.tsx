import { addDays } from '@field-agent/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { nameDay } from '../../ui/format';
import { MonthGrid } from '../../ui/MonthGrid';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SPACE, useIsCramped } from '../../ui/theme';

type Props = { value: string; today: string; paidDays: ReadonlySet<string>; onChange: (day: string) => void };

export function DayPicker({ value, today, paidDays, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const [open, setOpen] = useState(false);
  const day = nameDay(value, today);

  function choose(chosen: string): void {
    onChange(chosen);
    setOpen(false);
  }

  return (
    <Row>
      <IconButton outlined label={t('Day before')} glyph={ChevronLeft} onPress={() => onChange(addDays(value, -1))} />
      <Button
        label={day}
        spoken={t('{{day}}, choose a day', { day })}
        glyph={cramped ? undefined : CalendarDays}
        style={styles.day}
        onPress={() => setOpen(true)}
      />
      <IconButton outlined label={t('Day after')} glyph={ChevronRight} onPress={() => onChange(addDays(value, 1))} />
      {open && (
        <Sheet
          title={t('Choose a day')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('Today')} onPress={() => choose(today)} />}
        >
          <View style={styles.grid}>
            <MonthGrid
              value={value}
              today={today}
              onChange={choose}
              hasDot={(each) => paidDays.has(each)}
              dotLabel={t('has earnings')}
            />
          </View>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 }, grid: { marginHorizontal: -SPACE.m } });
