export type MethodTable<Call> = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

/** A client with one call for each HTTP method. */
export const methodTable = <Call>(
  callWith: (method: Uppercase<keyof MethodTable<Call>>) => Call,
): MethodTable<Call> => ({
  get: callWith('GET'),
  post: callWith('POST'),
  put: callWith('PUT'),
  patch: callWith('PATCH'),
  delete: callWith('DELETE'),
});
