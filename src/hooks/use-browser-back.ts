/** A phone has no browser history: its back gesture and button already go through the navigator. */
export function useBrowserBack(_onBack: (() => void) | null) {}
