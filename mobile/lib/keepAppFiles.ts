/** A phone has the whole app at hand. The web twin has the browser keep it. */
export const keepAppFiles: () => void = () => undefined;
