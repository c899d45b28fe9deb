import { memo, type ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './ui.module.css';

type Props = { code: string; taskId?: string | null; tabIndex?: number };

/** A service ID in its route shield. With a `taskId` it leads to the task. */
export const ServiceCode = memo(function ServiceCode({ code, taskId, tabIndex }: Props): ReactNode {
  return taskId ? (
    <Link className={classes.shield} to={`/tasks/${taskId}`} tabIndex={tabIndex}>
      {code}
    </Link>
  ) : (
    <span className={classes.shield}>{code}</span>
  );
});
