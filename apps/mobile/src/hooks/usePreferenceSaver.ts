/** Saves a device setting that the user changed, and shows a toast if that fails. */
import { savePreferences, type Preferences } from '../stores/preferences';
import { useAction } from './useAction';
import { usePlatform } from './usePlatform';

export function usePreferenceSaver(): (changes: Partial<Preferences>) => void {
  const platform = usePlatform();
  const runAction = useAction();
  return (changes) => runAction('save preference', () => savePreferences(platform, changes));
}
