import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { readableColumn } from '../../theme';
import { Prompt, type Question } from './Prompt';

interface Feedback {
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string) => void;
}

interface OpenQuestion {
  question: Question;
  resolve: (agreed: boolean) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

const toastMs = 3500;

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const [toast, setToast] = useState({ turn: 0, message: '', visible: false });
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: question => new Promise(resolve => setOpen({ question, resolve })),
      toast: message => setToast(({ turn }) => ({ turn: turn + 1, message, visible: true })),
    }),
    [],
  );

  function answer(agreed: boolean): void {
    open?.resolve(agreed);
    setOpen(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {open && (
        <Prompt
          visible
          {...open.question}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
      {toast.turn > 0 && (
        <Snackbar
          key={toast.turn}
          visible={toast.visible}
          duration={toastMs}
          onDismiss={() => setToast(shown => ({ ...shown, visible: false }))}
          wrapperStyle={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it.');
  return feedback;
}

const styles = StyleSheet.create({
  // Clear of the tab bar or a pinned footer, and never in the way of a tap.
  toast: { ...readableColumn, bottom: 72, pointerEvents: 'none' },
});
