import type { ReactNode, Ref } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, TYPE, useColours } from './theme';

type Props = TextInputProps & { label: string; hint?: string; error?: string; ref?: Ref<TextInputInstance> };

export function TextField({ label, hint, error, ...input }: Props): ReactNode {
  const colours = useColours();
  const look = {
    color: colours.text,
    backgroundColor: colours.surface,
    borderColor: error ? colours.danger : colours.outline,
  };
  return (
    <View style={styles.field}>
      <Text type="strong">{label}</Text>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={[styles.input, input.multiline && styles.multiline, look]}
      />
      {error ? (
        <Text role="alert" type="label" colour="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text type="small" colour="quiet">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

type FormProps<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & Props;

export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: { ...TYPE.body, minHeight: TARGET.other, padding: SPACE.m, borderWidth: 2, borderRadius: RADIUS.control },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
