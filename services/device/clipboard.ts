import NativeClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export const deviceClipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: (text) => NativeClipboard.setString(text),
};
