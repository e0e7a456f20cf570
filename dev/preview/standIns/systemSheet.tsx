/** The sheet in which stand-ins show what the phone's own apps and prompts would. */
import { Sheet } from '@planeside/mobile/src/components/ui/Sheet';
import type { ReactNode } from 'react';
import { create } from 'zustand';

interface SystemSheet {
  title: string;
  content: ReactNode;
  onDismiss?: () => void;
}

const useSystemSheetStore = create<{ sheet: SystemSheet | null }>(() => ({ sheet: null }));

/** `null` closes the sheet without calling its `onDismiss`. */
export function setSystemSheet(sheet: SystemSheet | null): void {
  useSystemSheetStore.setState({ sheet });
}

export function SystemSheetHost() {
  const { sheet } = useSystemSheetStore();
  if (!sheet) return null;

  function dismissSheet(): void {
    setSystemSheet(null);
    sheet?.onDismiss?.();
  }
  return (
    <Sheet title={sheet.title} onClose={dismissSheet}>
      {sheet.content}
    </Sheet>
  );
}
