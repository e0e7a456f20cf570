/** A stack screen whose subject is not on the device yet: loading, offline or failed. */
import type { FetchState } from '../hooks/useResource';
import { MissingData } from './FetchStatus';
import { Screen } from './Screen';
import { StackHeader } from './ui/Header';
import { ScrollBody } from './ui/ScrollBody';

export function PendingScreen({ title, state }: { title: string; state: FetchState }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody>
        <MissingData state={state} cardCount={3} lineCount={4} />
      </ScrollBody>
    </Screen>
  );
}
