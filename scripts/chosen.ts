/** The names given on the command line, or all of them. An unknown name ends the process. */
export function chosenFrom<Name extends string>(
  known: Name[],
  given = process.argv.slice(2),
): Name[] {
  const unknown = given.find((arg) => !known.some((name) => name === arg));
  if (unknown !== undefined) {
    console.error(`There is no "${unknown}". Choose from: ${known.join(', ')}.`);
    process.exit(1);
  }
  return known.filter((name) => given.length === 0 || given.includes(name));
}
