import {
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { tones } from '@/constants';
import { ConfirmDialog } from './ConfirmDialog';
import {
  FeedbackContext,
  OverlayContext,
  type Feedback,
  type Question,
  type ToastKind,
  type ToastNote,
} from './feedbackContext';
import { ToastCard } from './ToastCard';

interface OpenQuestion extends Question {
  settle: (agreed: boolean) => void;
}

const LOOKS = {
  success: { icon: 'check', tint: tones.brand },
  error: { icon: 'alert-circle-outline', tint: tones.error },
  info: { icon: 'information-outline', tint: tones.info },
} as const;

const BRIEF_MS = 4000;
const LONG_MS = 7000;

/** Drops a note once it has been in view for this long, or has made way: it never comes back. */
function useShownFor<Note extends object>(
  ms: number,
  shown: Note | undefined,
  set: Dispatch<SetStateAction<Note | undefined>>,
): void {
  useEffect(() => {
    if (!shown) return undefined;
    const drop = (): void => set((note) => (note === shown ? undefined : note));
    const timer = setTimeout(drop, ms);
    return () => {
      clearTimeout(timer);
      drop();
    };
  }, [ms, shown, set]);
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ kind: ToastKind; message: string }>();
  const [news, setNews] = useState<ToastNote>();
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [owners, setOwners] = useState<string[]>([]);

  const [feedback] = useState<Feedback>(() => ({
    toasts: {
      success: (message) => setToast({ kind: 'success', message }),
      error: (message) => setToast({ kind: 'error', message }),
      info: (message) => setToast({ kind: 'info', message }),
      news: setNews,
    },
    confirm: (question) =>
      new Promise((settle) => setQuestions((open) => [...open, { ...question, settle }])),
    claim: (id) => {
      setOwners((ids) => [...ids, id]);
      return () => setOwners((ids) => ids.filter((other) => other !== id));
    },
  }));

  const [question] = questions;
  const owner = owners.at(-1);
  const shownNews = toast || question || owner ? undefined : news;
  useShownFor(toast?.kind === 'error' ? LONG_MS : BRIEF_MS, toast, setToast);
  useShownFor(LONG_MS, shownNews, setNews);

  const overlay = (
    <>
      {toast && (
        <ToastCard
          {...LOOKS[toast.kind]}
          message={toast.message}
          onDismiss={() => setToast(undefined)}
        />
      )}
      {shownNews && <ToastCard {...shownNews} onDismiss={() => setNews(undefined)} />}
      {question && (
        <ConfirmDialog
          {...question}
          onAnswer={(agreed) => {
            setQuestions((open) => open.filter((other) => other !== question));
            question.settle(agreed);
          }}
        />
      )}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayContext value={{ owner, overlay }}>
        {children}
        {owner === undefined && overlay}
      </OverlayContext>
    </FeedbackContext>
  );
}

/** A native modal covers all that is outside it, so an open sheet draws toasts and dialogs itself. */
export function FeedbackOutlet(): ReactNode {
  const id = useId();
  const claim = use(FeedbackContext)?.claim;
  const { owner, overlay } = use(OverlayContext);
  // Handed back before the next paint, so that a toast does not blink as its sheet closes.
  useLayoutEffect(() => claim?.(id), [claim, id]);
  return owner === id ? overlay : null;
}
