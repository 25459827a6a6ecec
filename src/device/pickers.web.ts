import type { PickedFile } from '@/device/types';

// expo-image-picker's web picker drops the whole selection if one file is not an image.
export const chooseFiles = (
  accept: string,
  limit: number,
  capture?: string,
): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    Object.assign(input, {
      type: 'file',
      accept,
      multiple: limit > 1,
      hidden: true,
      onchange: finish,
      oncancel: finish,
    });
    if (capture) input.setAttribute('capture', capture);
    document.body.append(input);
    input.click();
  });

const pick = async (
  ...options: Parameters<typeof chooseFiles>
): Promise<PickedFile[]> =>
  (await chooseFiles(...options)).map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
  }));

export const pickImages = (limit: number): Promise<PickedFile[]> =>
  pick('image/*', limit);

export const pickVideos = (limit: number): Promise<PickedFile[]> =>
  pick('video/*', limit);

export const isLibraryDenied = async (): Promise<boolean> => false;

/** A phone's browser opens its camera; a computer's offers files. */
export const takePhoto = (): Promise<PickedFile[]> =>
  pick('image/*', 1, 'environment');

export const isCameraDenied = async (): Promise<boolean> => false;
