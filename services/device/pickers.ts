import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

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
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};
