import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { type ChoiceProps, Choices } from './Choices';
import { Field, type FieldProps, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function Dropdown<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: FieldProps & ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const box = useFieldBox(error);
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? t('Choose');

  function choose(chosen: Value): void {
    onChange(chosen);
    setOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [box, styles.control, pressed && styles.pressed]}
      >
        <Text>{shown}</Text>
        <Icon glyph={ChevronDown} />
      </Pressable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Choices label={label} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pressed: { opacity: 0.6 },
});
