import { createContext, use, type ReactNode } from 'react';
import type { IconName, Tint } from '@/constants';

export type ToastKind = 'success' | 'error' | 'info';

export interface ToastNote {
  icon: IconName;
  tint: Tint;
  message: string;
  detail?: string;
  /** What a tap does, besides closing it. */
  onOpen?: () => void;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

export interface Feedback {
  toasts: Record<ToastKind, (message: string) => void> & {
    /** Something that the user did not ask for. It waits while a toast, dialog or sheet is open. */
    news: (note: ToastNote) => void;
  };
  confirm: (question: Question) => Promise<boolean>;
  /** Moves toasts and dialogs into an open sheet until the returned function is called. */
  claim: (id: string) => () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export const OverlayContext = createContext<{ owner?: string; overlay?: ReactNode }>({});

function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('Toasts and dialogs need a FeedbackProvider above them.');
  return feedback;
}

/** `toasts.success('Saved')`, `toasts.error(…)` or `toasts.info(…)`. */
export const useToasts = (): Feedback['toasts'] => useFeedback().toasts;

/** `if (await confirm({ title, confirmLabel })) …` */
export const useConfirm = (): Feedback['confirm'] => useFeedback().confirm;
