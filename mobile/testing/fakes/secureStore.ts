export const keychain = new Map<string, string>();

export const getItem = (name: string) => keychain.get(name) ?? null;
export const setItem = (name: string, value: string) => void keychain.set(name, value);
export const deleteItemAsync = async (name: string) => void keychain.delete(name);
