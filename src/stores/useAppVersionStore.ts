import { create } from 'zustand';

/** `isUpdateRequired` follows the server's latest successful response. */
export const useAppVersionStore = create(() => ({ isUpdateRequired: false }));
