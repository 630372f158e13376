import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from './Sheet';

/**
 * Opens a sheet and resolves once it has closed: to the value that its content passed to
 * `closeSheet`, or to undefined if it was dismissed or another sheet is already open.
 */
type OpenSheet = <Result>(
  title: string,
  renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

type ActiveSheet = {
  title: string;
  children: ReactNode;
  onDismiss: () => void;
  onClosed: () => void;
};

const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) {
    throw new Error('useOpenSheet requires a SheetHost ancestor');
  }
  return openSheet;
}

/** Each stack screen has its own host, because iOS presents a modal from the enclosing screen. */
export const SheetHost = ({ children }: { children: ReactNode }): ReactElement => {
  const [activeSheet, setActiveSheet] = useState<ActiveSheet | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const isOpenRef = useRef(false);

  const openSheet = useCallback<OpenSheet>((title, renderContent) => {
    if (isOpenRef.current) {
      return Promise.resolve(undefined);
    }
    isOpenRef.current = true;
    Keyboard.dismiss();

    return new Promise(resolve => {
      let resolveWithResult: (() => void) | undefined;
      const closeSheet: Parameters<typeof renderContent>[0] = result => {
        // The first result wins: the closing animation also reports a dismissal.
        resolveWithResult ??= () => resolve(result);
        setIsClosing(true);
      };
      setIsClosing(false);
      setActiveSheet({
        title,
        children: renderContent(closeSheet),
        onDismiss: () => closeSheet(),
        onClosed: () => {
          isOpenRef.current = false;
          setActiveSheet(null);
          resolveWithResult?.();
        },
      });
    });
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {activeSheet && <Sheet key={activeSheet.title} {...activeSheet} isClosing={isClosing} />}
    </OpenSheetContext>
  );
};
