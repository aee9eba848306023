import type {App} from './app';

export const chooseSide = async (app: App, side: 'A' | 'B', path: string) => {
  await app.button(new RegExp(`^(Choose ${side}|${side}:)`)).click();
  const dialog = app.page.getByRole('dialog');
  await app.pick(dialog.getByRole('button', {name: 'Open File'}), path);
};

/** Opens A, and goes from its detail screen to Compare with B. */
export const openCompare = async (app: App, a: string, b: string) => {
  await app.open(a);
  await app.button('Compare with…').click();
  await chooseSide(app, 'B', b);
};
