import { create } from 'zustand';

interface Upload {
  /** From 0 to 1. */
  progress: number;
  clientId?: string;
  fileId?: string;
}

/** Running and finished uploads by attachment id. */
export const useUploadStore = create<Record<string, Upload | undefined>>(() => ({}));
