import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './ui.module.css';

/** A service code in its route shield. With a `taskId` it leads to the task. */
export function ServiceCode({ code, taskId }: { code: string; taskId?: string | null }): ReactNode {
  return taskId ? (
    <Link className={classes.shield} to={`/tasks/${taskId}`}>
      {code}
    </Link>
  ) : (
    <span className={classes.shield}>{code}</span>
  );
}
