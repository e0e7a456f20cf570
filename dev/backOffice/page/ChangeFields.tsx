/** The fields that a station can change: ETA, fuel and services. */
import { FUEL_TYPES, FUEL_UNITS, type RequestChanges } from '@planeside/domain/prearrival';
import { applyChanges } from '@planeside/domain/requestChanges';
import { FUEL_TYPE_LABELS } from '@planeside/domain/requestText';
import type { Trip } from '@planeside/domain/trip';
import type { TripStation } from './queries';

interface ChangeFieldsProps {
  trip: Trip;
  station: TripStation;
  changes: RequestChanges;
  onChange: (changes: RequestChanges) => void;
}

export function ChangeFields({ trip, station, changes, onChange }: ChangeFieldsProps) {
  const { etaUtc, fuelType, fuelQty, fuelUnit, services } = applyChanges(trip, changes);
  const offeredServices = station.amenities
    .filter((amenity) => amenity.requestable)
    .map(({ label }) => label);
  const addChange = (change: RequestChanges) => onChange({ ...changes, ...change });

  function toggleService(service: string): void {
    const otherServices = services.filter((candidate) => candidate !== service);
    addChange({ services: services.includes(service) ? otherServices : [...services, service] });
  }

  return (
    <>
      <label>
        ETA (UTC)
        <input
          type="datetime-local"
          value={etaUtc.slice(0, 'YYYY-MM-DDTHH:MM'.length)}
          onChange={({ target }) => addChange({ etaUtc: target.value && `${target.value}Z` })}
        />
      </label>
      <div className="row">
        <label>
          Fuel type
          <select
            value={fuelType}
            onChange={({ target }) => addChange({ fuelType: FUEL_TYPES[target.selectedIndex] })}
          >
            {FUEL_TYPES.map((type) => (
              <option key={type} value={type}>
                {FUEL_TYPE_LABELS[type]}
              </option>
            ))}
          </select>
        </label>
        <label>
          Quantity
          <input
            type="number"
            disabled={fuelType === 'none'}
            value={fuelQty ?? ''}
            onChange={({ target }) => addChange({ fuelQty: target.value ? target.valueAsNumber : null })}
          />
        </label>
        <label>
          Unit
          <select
            disabled={fuelType === 'none'}
            value={fuelUnit ?? ''}
            onChange={({ target }) =>
              addChange({ fuelUnit: FUEL_UNITS.find((unit) => unit === target.value) })
            }
          >
            <option hidden />
            {FUEL_UNITS.map((unit) => (
              <option key={unit}>{unit}</option>
            ))}
          </select>
        </label>
      </div>
      <div className="checkboxes" role="group" aria-label="Services">
        {[...new Set([...offeredServices, ...trip.services])].map((service) => (
          <label key={service}>
            <input
              type="checkbox"
              checked={services.includes(service)}
              onChange={() => toggleService(service)}
            />
            {service}
          </label>
        ))}
      </div>
    </>
  );
}
