import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { RequestError } from '@/lib/api';
import { choosePhotos, shrinkPhoto, type ChosenPhoto } from '@/services/photoLibrary';
import { sendPhoto } from '@/services/photos';

const UNREADABLE = 'That file can’t be opened as a photo here. Choose a JPEG or PNG.';

export type UploadStatus = 'idle' | 'sending' | 'failed';

export interface Upload {
  id: number;
  photo: ChosenPhoto;
  /** Why it didn't arrive. Missing while it is on its way. */
  failure?: string;
}

export interface PhotoUploads {
  /** Chosen, but not on the server yet. */
  pending: Upload[];
  status: UploadStatus;
  /** Why some or all of the last choice was left out. Sending it again wouldn't help. */
  problem: { message: string } | 'denied' | undefined;
  /** Opens the picker for up to `room` photos, and settles when it closes. */
  choose(room: number, replacing?: Upload): Promise<void>;
  retry(): void;
  /** Forgets these, or else all, even if they arrive later. */
  drop(uploads?: Upload[]): void;
}

/** The server's own 4xx is about the file, except when it asks for a pause. */
const mayWorkLater = ({ refused, status }: RequestError): boolean => !refused || status === 429;

/** Sends photos one at a time, so that they keep their order and only one is ever decoded. */
export function usePhotoUploads(onArrived: (url: string) => void): PhotoUploads {
  const [pending, setPending] = useState<Upload[]>([]);
  const [problem, setProblem] = useState<PhotoUploads['problem']>();
  const lastId = useRef(0);
  const arrived = useEffectEvent(onArrived);

  const next = pending.find(({ failure }) => !failure);
  useEffect(() => {
    if (!next) return undefined;
    const sending = new AbortController();
    const { signal } = sending;
    const end = (...kept: Upload[]): void =>
      setPending((all) => all.flatMap((upload) => (upload === next ? kept : upload)));
    shrinkPhoto(next.photo)
      // By now it may have been cancelled, or another account may be signed in.
      .then((bytes) => (signal.aborted ? undefined : sendPhoto(bytes, signal)))
      .then(
        (url) => {
          if (signal.aborted || !url) return;
          arrived(url);
          end();
        },
        (error: unknown) => {
          if (signal.aborted) return;
          const sent = error instanceof RequestError;
          if (sent && mayWorkLater(error)) return end({ ...next, failure: error.message });
          setProblem({ message: sent ? error.message : UNREADABLE });
          end();
        },
      );
    return () => sending.abort();
  }, [next]);

  async function choose(room: number, replacing?: Upload): Promise<void> {
    setProblem(undefined);
    const chosen = await choosePhotos(room).catch(() => undefined);
    if (!chosen) return setProblem({ message: UNREADABLE });
    if (chosen === 'denied') return setProblem(chosen);
    // A browser's file chooser knows no limit.
    if (chosen.length > room) {
      setProblem({ message: `There was room for only ${room} of those ${chosen.length} photos.` });
    }
    const added = chosen.slice(0, room).map((photo) => ({ id: ++lastId.current, photo }));
    if (added.length === 0) return;
    setPending((all) => [...all.filter(({ id }) => id !== replacing?.id), ...added]);
  }

  return {
    pending,
    problem,
    status: next ? 'sending' : pending.length > 0 ? 'failed' : 'idle',
    choose,
    // To the back of the line, so that the one on its way isn't started again.
    retry: () =>
      setPending((all) => [
        ...all.filter(({ failure }) => !failure),
        ...all.filter(({ failure }) => failure).map(({ id, photo }) => ({ id, photo })),
      ]),
    drop: (uploads = pending) => {
      setProblem(undefined);
      setPending((all) => all.filter(({ id }) => !uploads.some((gone) => gone.id === id)));
    },
  };
}
