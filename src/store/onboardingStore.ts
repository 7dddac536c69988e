import {create} from 'zustand';

/** Outlives the change of navigator that follows the making of a salon. */
export const useOnboardingStore = create(() => ({isNewSalon: false}));
