import { Refusal } from '@dormer/domain';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from './localFile';
import { sizeOf } from './readFile';

export function describeFile(
  asset: { uri: string; mimeType?: string; file?: Blob; lastModified?: number },
  name?: string | null,
): LocalFile {
  const source = { uri: asset.uri, blob: asset.file };
  return {
    ...source,
    name: name ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    bytes: sizeOf(source),
    contentType: asset.mimeType ?? '',
    modifiedAt: asset.lastModified,
  };
}

/** Empty if the user backs out. */
export async function pickFromLibrary(options: ImagePicker.ImagePickerOptions) {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    throw new Refusal(
      'LIBRARY_DENIED',
      'Dormer needs your photo library to upload from it. Allow that in your phone’s settings.',
    );
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({ ...options, quality: 1 });
  return (assets ?? []).map((asset) => describeFile(asset, asset.fileName));
}

/** One picture, in a format that the server reads: an iPhone's own is HEIC. */
export const pickPicture = () =>
  pickFromLibrary({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });

/** Empty if the user backs out. Any type can be chosen, since phones misreport them. */
export async function pickDocuments(options: { multiple: boolean }) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map((asset) => describeFile(asset, asset.name));
}
