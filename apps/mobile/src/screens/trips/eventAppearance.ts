/** The icon and tone of each timeline entry and flight event. */
import type { FlightEvent, TimelineKind } from '@planeside/domain/trip';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../theme/palette';

export const EVENT_APPEARANCE: Record<TimelineKind | FlightEvent['kind'], { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'send', tone: 'neutral' },
  amended: { icon: 'edit', tone: 'neutral' },
  confirmed: { icon: 'check', tone: 'good' },
  changed: { icon: 'swap-horiz', tone: 'caution' },
  cancelled: { icon: 'close', tone: 'danger' },
  completed: { icon: 'flag', tone: 'neutral' },
  departed: { icon: 'flight-takeoff', tone: 'info' },
  enroute: { icon: 'flight', tone: 'info' },
  delayed: { icon: 'update', tone: 'caution' },
  landed: { icon: 'flight-land', tone: 'good' },
};
