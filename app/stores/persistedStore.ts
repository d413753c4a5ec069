import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PersistedState<Values> {
  values: Values;
  /** Applies changes at once. A failed write is shown to the user and retried. */
  updateValues: (changes: Partial<Values>) => void;
  /** Applies changes without a write, during a drag that ends in updateValues. */
  previewValues: (changes: Partial<Values>) => void;
}

/** Returns the store of the settings or of the flags. */
export function createPersistedStore<Values>(
  initialValues: Values,
  saveValues: (values: Values) => void,
): StoreApi<PersistedState<Values>> {
  return createStore<PersistedState<Values>>((set, get) => ({
    values: initialValues,
    updateValues: (changes) => {
      const values = { ...get().values, ...changes };
      saveValues(values);
      set({ values });
    },
    previewValues: (changes) => set({ values: { ...get().values, ...changes } }),
  }));
}
