import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useErrorText} from '../../lib/Hooks/useErrorText';
import {type Toaster, ToasterContext, useToast} from '../../lib/Hooks/useToast';

const ToastTextContext = createContext<string | null>(null);

/** Long enough for a slow reader. */
const readingTime = (text: string): number => 3000 + 50 * text.length;

interface ToastProviderProps {
  children: ReactNode;
}

export const ToastProvider = ({children}: ToastProviderProps): ReactElement => {
  const [text, setText] = useState<string | null>(null);
  const errorText = useErrorText();
  const toaster = useMemo(
    (): Toaster => ({
      show: setText,
      showError: error => setText(errorText(error)),
      dismiss: () => setText(null),
    }),
    [errorText],
  );
  return (
    <ToasterContext value={toaster}>
      <ToastTextContext value={text}>{children}</ToastTextContext>
    </ToasterContext>
  );
};

/** Each screen has one, since a native modal would cover a single toast at the root. */
export const ToastOutlet = (): ReactElement | null => {
  const text = useContext(ToastTextContext);
  const focused = useIsFocused();
  const {dismiss} = useToast();
  return text && focused ? (
    <Snackbar
      key={text}
      visible
      elevation={0}
      duration={readingTime(text)}
      onDismiss={dismiss}
      pointerEvents="none"
      wrapperStyle={styles.wrapper}>
      {text}
    </Snackbar>
  ) : null;
};

const styles = StyleSheet.create({
  // The screen already keeps clear of the home bar.
  wrapper: {paddingBottom: 0},
});
