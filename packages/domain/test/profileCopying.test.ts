import { describe, expect, it } from 'vitest';
import { applyAction, createTestTrip, REQUESTER } from './tripFixtures';

const HOTEL = { rooms: 2, hotelLoyaltyId: 'stay' };
const NO_HOTEL_LOYALTY = {
  hotelLoyaltyId: null,
  hotelLoyaltyNumber: null,
  hotelLoyaltyProgram: null,
  hotelPreference: null,
};

const createTravel = (travel) => createTestTrip({ travel }).travel;

function amendHotel(travel, loyaltyPrograms = REQUESTER.loyaltyPrograms) {
  return applyAction(createTestTrip({ travel: HOTEL }), 'amended', { changes: { travel }, loyaltyPrograms })
    .travel;
}

describe('a new request', () => {
  it('takes missing contact details from the profile', () => {
    expect(createTestTrip({ contactName: 'Dispatch' })).toMatchObject({
      contactName: 'Dispatch',
      contactPhone: REQUESTER.phone,
      contactCompany: REQUESTER.company,
    });
  });

  it('copies the hotel and car programs', () => {
    expect(createTravel({ ...HOTEL, carClass: 'SUV', carLoyaltyId: 'drive' })).toMatchObject({
      hotelLoyaltyProgram: 'Stay Club',
      hotelLoyaltyNumber: 'SC-1',
      hotelPreference: 'Quiet floor',
      carLoyaltyProgram: 'Drive Plus',
      carLoyaltyNumber: 'DP-3',
      carPreference: 'Automatic',
    });
  });

  it("prefers the form's number to the profile's", () => {
    expect(createTravel({ ...HOTEL, hotelLoyaltyNumber: 'TYPED' }).hotelLoyaltyNumber).toBe('TYPED');
  });

  it('holds no loyalty details when no hotel is requested', () => {
    expect(createTravel({ hotelLoyaltyId: 'stay', hotelLoyaltyNumber: 'SC-1' })).toMatchObject(
      NO_HOTEL_LOYALTY,
    );
  });

  it.each(['unknown', 'drive'])('refuses the id "%s" as a hotel program', (hotelLoyaltyId) => {
    expect(() => createTravel({ rooms: 1, hotelLoyaltyId })).toThrow(
      expect.objectContaining({
        fields: { 'travel.hotelLoyaltyId': 'This hotel program is not in your profile.' },
      }),
    );
  });

  it("keeps the form's number when its program has been deleted meanwhile", () => {
    expect(createTravel({ rooms: 1, hotelLoyaltyId: 'deleted', hotelLoyaltyNumber: 'OLD' })).toMatchObject({
      ...NO_HOTEL_LOYALTY,
      hotelLoyaltyNumber: 'OLD',
    });
  });
});

describe('an amendment', () => {
  it('keeps the copied details after the program has left the profile', () => {
    expect(amendHotel({ rooms: 3 }, [])).toMatchObject({
      hotelLoyaltyProgram: 'Stay Club',
      hotelLoyaltyNumber: 'SC-1',
    });
  });

  it('replaces every detail with those of another program', () => {
    expect(amendHotel({ hotelLoyaltyId: 'rest' })).toMatchObject({
      hotelLoyaltyProgram: 'Rest Rewards',
      hotelLoyaltyNumber: 'RR-2',
      hotelPreference: null,
    });
  });

  it('removes the details with the hotel', () => {
    expect(amendHotel({ rooms: null })).toMatchObject(NO_HOTEL_LOYALTY);
  });
});
