import { createElement, use, type ComponentType } from 'react';

/** Code that a browser downloads after the first load. Only `.web` twins use this. */
export interface LaterChunk<Exports> {
  /** Undefined until the download is done. */
  loaded(): Exports | undefined;
  /** After a failure, the next call tries again. */
  load(): Promise<Exports>;
  /**
   * One of its components. Unlike `React.lazy`, it doesn't suspend once the chunk is here, which
   * would hold back the first showing by React's 300 ms for a fallback.
   */
  part<Props extends object>(
    pick: (exports: Exports) => ComponentType<Props>,
  ): ComponentType<Props>;
}

export const LATER_CHUNKS: Pick<LaterChunk<unknown>, 'loaded' | 'load'>[] = [];

export function laterChunk<Exports>(download: () => Promise<Exports>): LaterChunk<Exports> {
  let exports: Exports | undefined;
  // React must be handed the same promise when it renders again, also a rejected one.
  let awaited: Promise<Exports> | undefined;
  const chunk: LaterChunk<Exports> = {
    loaded: () => exports,
    load: async () => (exports ??= await download()),
    part: (pick) =>
      function LaterPart(props) {
        'use no memo';
        return createElement(pick(exports ?? use((awaited ??= chunk.load()))), props);
      },
  };
  LATER_CHUNKS.push(chunk);
  return chunk;
}
