/** The pre-arrival form: one scrolling page of cards above a fixed button that leads to the first error. */
import type { RequestContent } from '@planeside/domain/prearrival';
import type { StationDetail } from '@planeside/domain/station';
import { memo, useRef, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import type { RequestFormValues } from '../../services/requestForm/formValues';
import type { FormField } from '../../services/requestForm/parseForm';
import { SPACE } from '../../theme/metrics';
import { AircraftCard } from './AircraftCard';
import { ArrivalCard } from './ArrivalCard';
import { ContactDetailsCard } from './ContactDetailsCard';
import { DepartureCard } from './DepartureCard';
import { FuelCard } from './FuelCard';
import { RequestFormContext } from './requestFormContext';
import { ServicesCard } from './ServicesCard';
import { TravelCard } from './TravelCard';
import type { RequestForm } from './useRequestForm';

interface CardProps {
  station: StationDetail;
  tripId: string;
}

/** In page order, each with its text inputs. */
const CARDS: { Component: (props: CardProps) => ReactNode; fields: FormField[] }[] = [
  { Component: memo(AircraftCard), fields: ['tailNumber', 'aircraftType'] },
  { Component: memo(ArrivalCard), fields: ['etaTime', 'originIcao', 'crew', 'pax'] },
  { Component: memo(FuelCard), fields: ['fuelQty'] },
  { Component: memo(ServicesCard), fields: ['services', 'notes'] },
  {
    Component: memo(TravelCard),
    fields: ['rooms', 'hotelNights', 'hotelLoyaltyNumber', 'carLoyaltyNumber', 'catering'],
  },
  { Component: memo(DepartureCard), fields: ['etdTime', 'nextIcao'] },
  { Component: memo(ContactDetailsCard), fields: ['contactName', 'contactPhone', 'contactCompany'] },
];
const FIRST_SCREEN_CARD_COUNT = 3;

interface RequestFormScreenProps extends CardProps {
  form: RequestForm;
  header: ReactNode;
  submitLabel: string;
  /** Leaves the screen when it succeeds. */
  onSubmit: (content: RequestContent) => Promise<void>;
  /** Shown above the cards. */
  children?: ReactNode;
}

export function RequestFormScreen({
  form,
  header,
  submitLabel,
  onSubmit,
  children,
  ...cardProps
}: RequestFormScreenProps) {
  const { outbox } = useAccount();
  const runAction = useAction();
  const playHaptic = useHaptics();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cardRefs = useRef<(View | null)[]>([]);
  const shownCards = useIsPastFirstFrame() ? CARDS : CARDS.slice(0, FIRST_SCREEN_CARD_COUNT);
  const isSubmitted = useRef(false);

  function showFirstError(errors: FieldErrors<RequestFormValues>): void {
    playHaptic('error');
    const firstField = CARDS.flatMap((card) => card.fields).find((field) => errors[field]);
    if (!firstField || !contentRef.current) return;
    form.setFocus(firstField);
    const cardView = cardRefs.current[CARDS.findIndex((card) => card.fields.includes(firstField))];
    cardView?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: false }),
    );
  }

  async function submitOnce(content: RequestContent): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    try {
      if (form.getValues('shouldSaveContact')) await outbox.completeProfile(content);
      await onSubmit(content);
    } catch (error) {
      isSubmitted.current = false;
      throw error;
    }
  }

  const submitButton = (
    <Button
      label={submitLabel}
      onPress={() => runAction('submit form', form.handleSubmit(submitOnce, showFirstError))}
    />
  );
  return (
    <Screen header={header} footer={submitButton}>
      <ScrollBody isNarrow ref={scrollRef}>
        <RequestFormContext value={form}>
          <View ref={contentRef} collapsable={false} style={{ gap: SPACE.md }}>
            {children}
            {shownCards.map(({ Component }, index) => (
              <View key={index} collapsable={false} ref={(view) => void (cardRefs.current[index] = view)}>
                <Component {...cardProps} />
              </View>
            ))}
          </View>
        </RequestFormContext>
      </ScrollBody>
    </Screen>
  );
}
