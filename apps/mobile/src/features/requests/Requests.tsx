import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Interrupted } from '../../ui/Sheet';
import { useFirstRequest } from './open-requests';
import { RequestSheet } from './RequestSheet';

/**
 * Lays each request over the screens in turn.
 * It is no `Modal`, because iOS would not show one while a picker or another sheet is open.
 */
export function Requests({ children }: { children: ReactNode }): ReactNode {
  const { request, waiting } = useFirstRequest();
  return (
    <Interrupted value={request !== undefined}>
      {/* Were it flattened, Android would build every screen anew when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={request !== undefined} style={styles.screens}>
        {children}
      </View>
      {request && <RequestSheet key={request.assignmentId} request={request} waiting={waiting} />}
    </Interrupted>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
