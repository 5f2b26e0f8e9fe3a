/** A phone has the whole bundle at hand. The web twin downloads the rest of the app. */
export const usePrefetch: (screenHasData: boolean) => void = () => undefined;
