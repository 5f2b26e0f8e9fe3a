/** The export puts a hash of the content in the name of every file but the page and its icon. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
