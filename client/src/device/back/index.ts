/** On phones, a modal gets Android's Back by itself. */
export function useBackCloses(_onClose: () => void): void {}
