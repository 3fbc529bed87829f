import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { DOCUMENT_PICKER_DIRECTORY } from './files';

export interface PickedDocument {
  uri: string;
  name: string;
  /** Null when the system does not report it. */
  byteCount: number | null;
}

/** Photos are returned as URIs. A cancelled picker returns an empty list or null. */
export interface Pickers {
  /** True when the system will no longer ask, so that only its settings can grant access. */
  isCameraBlocked(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  pickPhotos(selectionLimit: number): Promise<string[]>;
  /** Returns what a picker delivered after Android destroyed the app behind it. */
  recoverPhotos(): Promise<string[]>;
  pickAvatar(): Promise<{ uri: string } | null>;
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

/** Returns the file's new URI, in the directory that `Files.deleteCachedFiles` deletes. */
async function moveToCache(uri: string): Promise<string> {
  const file = new File(uri);
  const directory = new Directory(Paths.cache, DOCUMENT_PICKER_DIRECTORY);
  directory.create({ idempotent: true });
  const destination = new File(directory, `${randomUUID()}${file.extension}`);
  await file.move(destination);
  return destination.uri;
}

export const devicePickers: Pickers = {
  async isCameraBlocked() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => listUris(await ImagePicker.launchCameraAsync()),
  async pickPhotos(selectionLimit) {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return listUris(await ImagePicker.launchImageLibraryAsync(options));
  },
  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
  async pickAvatar() {
    // Cropping also re-encodes HEIC, which the server cannot read.
    const result = await ImagePicker.launchImageLibraryAsync({
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.9,
    });
    return result.assets?.[0] ?? null;
  },
  async pickDocument(mimeTypes) {
    // iOS delivers a copy in the app's temporary directory, which `copyToCacheDirectory` would
    // copy again and leave behind. Android delivers the user's own file, which must not be moved.
    const isTemporaryCopy = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: !isTemporaryCopy,
    });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const uri = isTemporaryCopy ? await moveToCache(asset.uri) : asset.uri;
    return { uri, name: asset.name, byteCount: asset.size ?? null };
  },
};
