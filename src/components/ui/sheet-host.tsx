import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { useRequiredContext } from '@/hooks/use-required-context';

import { BottomSheet } from './bottom-sheet';

type SheetRenderer<Result> = (closeSheet: (result: Result | null) => void) => ReactNode;

interface Sheets {
  /** Shows one sheet, replacing any other. Resolves to null when it is dismissed. */
  openSheet: <Result>(
    label: string,
    renderContent: SheetRenderer<Result>,
  ) => Promise<Result | null>;
  dismissSheet: () => void;
}

const SheetContext = createContext<Sheets | null>(null);

export function useSheets(): Sheets {
  return useRequiredContext(SheetContext, 'SheetHost');
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<{ label: string; content: ReactNode } | null>(null);
  const dismissRef = useRef<() => void>(null);
  const dismissSheet = useCallback(() => dismissRef.current?.(), []);

  const openSheet = useCallback(
    <Result,>(label: string, renderContent: SheetRenderer<Result>) =>
      new Promise<Result | null>((resolve) => {
        function closeSheet(result: Result | null): void {
          setSheet(null);
          resolve(result);
        }
        dismissSheet();
        Keyboard.dismiss();
        dismissRef.current = () => closeSheet(null);
        setSheet({ label, content: renderContent(closeSheet) });
      }),
    [dismissSheet],
  );
  const sheets = useMemo(() => ({ openSheet, dismissSheet }), [openSheet, dismissSheet]);

  return (
    <SheetContext value={sheets}>
      <View aria-hidden={sheet !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheet && (
        <BottomSheet key={sheet.label} label={sheet.label} onDismiss={dismissSheet}>
          {sheet.content}
        </BottomSheet>
      )}
    </SheetContext>
  );
}
