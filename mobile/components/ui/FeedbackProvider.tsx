import {
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import {
  FeedbackContext,
  OverlayContext,
  type Feedback,
  type Question,
  type ToastNote,
} from './feedbackContext';
import { ToastCard } from './ToastCard';

interface OpenQuestion extends Question {
  settle: (agreed: boolean) => void;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastNote>();
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [owners, setOwners] = useState<string[]>([]);

  const [feedback] = useState<Feedback>(() => ({
    toasts: {
      success: (message) => setToast({ kind: 'success', message }),
      error: (message) => setToast({ kind: 'error', message }),
      info: (message) => setToast({ kind: 'info', message }),
    },
    confirm: (question) =>
      new Promise((settle) => setQuestions((open) => [...open, { ...question, settle }])),
    claim: (id) => {
      setOwners((ids) => [...ids, id]);
      return () => setOwners((ids) => ids.filter((other) => other !== id));
    },
  }));

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), toast.kind === 'error' ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  const [question] = questions;
  const overlay = (
    <>
      {toast && <ToastCard {...toast} onDismiss={() => setToast(undefined)} />}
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
  const owner = owners.at(-1);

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
