export type QuickActionsLibrary = typeof import('expo-quick-actions');

/** A module of its own so that tests can mock it: Jest's CommonJS runtime rejects `import()`. */
export function importQuickActions(): Promise<QuickActionsLibrary> {
  return import('expo-quick-actions');
}
