import { Share } from 'react-native';

export interface ShareSheet {
  /** Resolves whether the user shares the text or dismisses the sheet. */
  shareText(text: string): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
