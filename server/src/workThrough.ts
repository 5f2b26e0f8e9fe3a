/** Takes the items in turn, until `stop`. A faulty one does not hold up those behind it. */
export async function workThrough<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
  failure: string,
  stop?: AbortSignal,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    if (stop?.aborted) break;
    await work(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, failure);
}
