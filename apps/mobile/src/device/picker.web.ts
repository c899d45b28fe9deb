import type * as Native from './picker';

// Not Expo's web picker, which refuses a file that the browser gives no type, as several do for HEIC.
export const pickImages: typeof Native.pickImages = async (source, most) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    document.body.append(input);
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].map((file) => URL.createObjectURL(file));
};

export const isPickerStuck: typeof Native.isPickerStuck = () => false;
export const reloadPicker: typeof Native.reloadPicker = async () => {};
export const listPickerFiles: typeof Native.listPickerFiles = () => [];

/** A page that is reloaded loses its file input. */
export const takeOrphanedImages: typeof Native.takeOrphanedImages = async () => [];
