export const startFocusSearch: (root: Document) => void = () => undefined;
