/** Where the web app's server has a file of the `public` folder. */
export function publicUrl(file: string): string {
  return `${process.env.EXPO_BASE_URL ?? ''}/${file}`;
}
