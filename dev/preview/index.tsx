/** The browser preview: the phone's `App`, handed stand-ins for what a browser lacks. */
import '@expo/metro-runtime';
import { App } from '@planeside/mobile/App';
import { registerRootComponent } from 'expo';
import { PreviewShell } from './PreviewShell';
import { previewPlatform } from './previewPlatform';

registerRootComponent(() => (
  <PreviewShell>
    <App platform={previewPlatform} />
  </PreviewShell>
));
