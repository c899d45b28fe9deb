import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, useColours } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = { label: string; hint?: string; error?: string };

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text type="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" type="label" colour="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text type="small" colour="quiet">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function useFieldBox(error: string | undefined): StyleProp<ViewStyle> {
  const colours = useColours();
  return [styles.box, { backgroundColor: colours.surface, borderColor: error ? colours.danger : colours.outline }];
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  box: { minHeight: TARGET.other, padding: SPACE.m, borderWidth: 2, borderRadius: RADIUS.control },
});
