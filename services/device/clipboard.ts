import NativeClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  /** Resolves to an empty string when the clipboard holds no text. */
  getText(): Promise<string>;
  setText(text: string): void;
}

export const deviceClipboard: Clipboard = {
  async getText() {
    const text = await NativeClipboard.getString();
    // The Android module returns the string "null" for an item without text, such as an image.
    return text === 'null' ? '' : text;
  },
  setText: (text) => NativeClipboard.setString(text),
};
