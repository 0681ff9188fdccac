import type { PhotoRequest, PickedFile } from '@/common/device/deviceAdapters';

function openFileDialog(mimeTypes: string[]): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join() });
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    uri: URL.createObjectURL(file),
    appendTo: (form, partName) => form.append(partName, file),
  };
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = await openFileDialog(mimeTypes);
  return file && toPickedFile(file);
}

/** The file dialog stands in for both the camera and the library. */
export async function pickPhoto({ maxSize, format = 'jpeg' }: PhotoRequest): Promise<PickedFile | null> {
  const file = await openFileDialog(['image/*']);
  if (!file) return null;
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return toPickedFile(new File([await canvas.convertToBlob({ type: `image/${format}` })], `photo.${format}`));
}
