import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { CameraDeniedError, type PhotoRequest, type PickedFile } from './deviceAdapters';

const JPEG_QUALITY = 0.8;
const fileByFormat = {
  jpeg: { name: 'photo.jpg', type: 'image/jpeg' },
  png: { name: 'photo.png', type: 'image/png' },
};

/** The system's photo picker needs no permission. */
async function launchPicker({ source, isSquare }: PhotoRequest): Promise<ImagePickerResult> {
  const options: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] };
  if (source === 'library') return launchImageLibraryAsync(options);
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError('the camera permission was refused');
  return launchCameraAsync(options);
}

/** Returns the new file's URI. Encoding also converts HEIC, and drops metadata such as the location. */
async function downscalePhoto(
  { uri, width, height }: Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>,
  { maxSize, format }: Pick<PhotoRequest, 'maxSize' | 'format'>,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSize)
    context.resize(width >= height ? { width: maxSize } : { height: maxSize });
  const image = await context.renderAsync();
  const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format: saveFormat, compress: JPEG_QUALITY })).uri;
}

/** Returns the URI of a downscaled JPEG copy of an image file. */
export async function convertToJpeg(uri: string, maxSize: number): Promise<string> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  return downscalePhoto({ uri, width, height }, { maxSize });
}

export async function pickPhoto(request: PhotoRequest): Promise<PickedFile | null> {
  const { assets } = await launchPicker(request);
  if (!assets?.[0]) return null;
  const file = { uri: await downscalePhoto(assets[0], request), ...fileByFormat[request.format ?? 'jpeg'] };
  return {
    name: file.name,
    size: undefined,
    uri: file.uri,
    appendTo: (form, partName) => form.append(partName, file),
  };
}
