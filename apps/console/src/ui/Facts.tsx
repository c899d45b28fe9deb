import { Fragment, type ReactNode } from 'react';
import classes from './ui.module.css';

type Fact = [name: string, value: ReactNode];

/** Values by their names, or as a list where users choose the names and may repeat one. An empty value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> | Fact[] }): ReactNode {
  return (
    <dl className={classes.facts}>
      {(Array.isArray(facts) ? facts : Object.entries(facts)).map(
        ([name, value], index) =>
          Boolean(value) && (
            <Fragment key={index}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </Fragment>
          ),
      )}
    </dl>
  );
}
