/** gluestack's headless modal, in a module of its own so that it loads when a sheet first opens. */
import { createModal } from '@gluestack-ui/core/modal/creator';
import { Pressable, ScrollView, View } from 'react-native';

export const ModalLayer = createModal({
  Root: View,
  Backdrop: Pressable,
  Content: View,
  Header: View,
  Body: ScrollView,
  Footer: View,
  CloseButton: Pressable,
});
