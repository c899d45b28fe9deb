/** Sending only these leaves alone whatever somebody else has changed since the form was filled. */
export function changedValues<Values extends object>(before: Values, after: Values): Partial<Values> {
  const isChanged = ([key, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[key as keyof Values]);
  return Object.fromEntries(Object.entries(after).filter(isChanged)) as Partial<Values>;
}
