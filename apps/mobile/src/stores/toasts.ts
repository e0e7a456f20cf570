/** The short message shown at the foot of the screen. */
import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToastMessageStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(text: string, action?: ToastMessage['action']): void {
  useToastMessageStore.setState({ message: { text, action } });
}

export function dismissToast(): void {
  useToastMessageStore.setState({ message: null });
}
