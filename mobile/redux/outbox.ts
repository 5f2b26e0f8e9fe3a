import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { accountDeleted, signedIn, signedOut } from './session';

export const unsentShape = z.object({
  clientId: z.string(),
  threadId: z.string(),
  text: z.string(),
  /** Why the server will never take it. It then stays until its author removes it. */
  refusal: z.string().optional(),
  /** The device could not store it, so it would not outlive the app. */
  volatile: z.boolean().optional(),
});
export type Unsent = z.output<typeof unsentShape>;

/** The chat queue: messages that the server has not confirmed, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Unsent[],
  reducers: {
    queued: (queue, { payload }: PayloadAction<Unsent>) => [...queue, payload],
    dequeued: (queue, { payload }: PayloadAction<string>) =>
      queue.some(({ clientId }) => clientId === payload)
        ? queue.filter(({ clientId }) => clientId !== payload)
        : queue,
    marked: (queue, { payload }: PayloadAction<Partial<Unsent> & { clientId: string }>) =>
      queue.map((one) => (one.clientId === payload.clientId ? { ...one, ...payload } : one)),
    /** The stored queue also has what an earlier launch or another tab wrote, so its order leads. */
    restored: (queue, { payload: stored }: PayloadAction<Unsent[]>) => [
      ...new Map([...stored, ...queue].map((one) => [one.clientId, one])).values(),
    ],
  },
  extraReducers: (on) => on.addMatcher(isAnyOf(signedIn, signedOut, accountDeleted), () => []),
});

export const { queued, dequeued, marked, restored } = outboxSlice.actions;
