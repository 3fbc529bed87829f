import { create } from 'zustand';

import type { UploadProgress } from '@/services/uploads/upload-import';

interface ImportState {
  /** Sources whose outcome has not been announced yet. */
  watchedSourceIds: string[];
  /** The upload that is running, if any. */
  upload: (UploadProgress & { importId: string }) | null;
  watchSource(sourceId: string): void;
  unwatchSource(sourceId: string): void;
  setUpload(upload: ImportState['upload']): void;
}

export const useImportStore = create<ImportState>((set, get) => ({
  watchedSourceIds: [],
  upload: null,
  watchSource(sourceId) {
    const { watchedSourceIds } = get();
    if (!watchedSourceIds.includes(sourceId))
      set({ watchedSourceIds: [...watchedSourceIds, sourceId] });
  },
  unwatchSource: (sourceId) =>
    set({ watchedSourceIds: get().watchedSourceIds.filter((id) => id !== sourceId) }),
  setUpload: (upload) => set({ upload }),
}));
