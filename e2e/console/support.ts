export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

export const rowOf = (desk, text) =>
  desk.getByRole('list', { name: 'Tasks' }).getByRole('listitem').filter({ hasText: text });

export async function choose(desk, label, option) {
  await desk.getByRole('combobox', { name: label }).click();
  await desk.getByRole('option', { name: option }).click();
}
