import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly, useView } from '../../phone/context';
import { Interrupted } from '../../ui/Sheet';
import { hasExpired, isRequest } from '../tasks/facts';
import { RequestSheet } from './RequestSheet';
import { useServerClock } from './useServerClock';

/**
 * Lays each request over the screens in turn, the most pressing first.
 * It is no `Modal`, because iOS would not show one while a picker or another sheet is open.
 */
export function Requests({ children }: { children: ReactNode }): ReactNode {
  const readOnly = useIsReadOnly();
  const offered = useView((view) => view.currentTasks())
    .filter((task) => isRequest(task) && !readOnly)
    .sort((a, b) => Date.parse(a.requestExpiresAt ?? '') - Date.parse(b.requestExpiresAt ?? ''));
  const expired = useServerClock((now) => offered.filter((task) => hasExpired(task, now)).length, offered.length > 0);
  const [request, ...waiting] = offered.slice(expired);
  return (
    <Interrupted value={request !== undefined}>
      {/* Were it flattened, Android would build every screen anew when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={request !== undefined} style={styles.screens}>
        {children}
      </View>
      {request && <RequestSheet key={request.assignmentId} request={request} waiting={waiting.length} />}
    </Interrupted>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
