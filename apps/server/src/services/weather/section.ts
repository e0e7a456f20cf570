/** Decodes a run of groups that describe one set of conditions: an observation, a trend or a TAF period. */
import {
  CONDITION_ELEMENTS,
  type CloudLayer,
  type ConditionElement,
  type ReportedConditions,
} from '@planeside/domain/weatherConditions';
import { decodeGroup } from './group';
import type { GroupValues } from './groupOverrides';

export interface Section {
  values: GroupValues;
  conditions: ReportedConditions;
  statedElements: ConditionElement[];
  undecoded: string[];
}

/** Appends to lists. Returns `null` when `addition` would overwrite a single value: the first one stands. */
function mergeValues(values: GroupValues, addition: GroupValues): GroupValues | null {
  const merged: Record<string, unknown> = { ...values };
  for (const [name, value] of Object.entries(addition)) {
    const previous = merged[name];
    if (previous !== undefined && !Array.isArray(previous)) return null;
    merged[name] = previous ? previous.concat(value) : value;
  }
  return merged;
}

/** Gives a group the meaning that depends on the groups before it. */
function interpretInContext(addition: GroupValues, values: GroupValues): GroupValues {
  // Some stations give the pressure in both units.
  if (addition.altimeterUnit && values.altimeterUnit && addition.altimeterUnit !== values.altimeterUnit)
    return {};
  const { visibilityM, visibilityUnit, minimumVisibility } = addition;
  // A lone directional visibility is the only one reported; a second, lower visibility is the minimum.
  if (minimumVisibility && !values.visibilityUnit) {
    return { minimumVisibility, visibilityM: minimumVisibility.distanceM, visibilityUnit: 'm' };
  }
  if (visibilityUnit === 'm' && visibilityM && visibilityM < (values.visibilityM ?? 0) && !values.clouds) {
    return { minimumVisibility: { distanceM: visibilityM, direction: null } };
  }
  return addition;
}

/** An unreadable group that resembles a cloud layer could be the ceiling, so it counts as one of unknown base. */
function addUnknownLayer(values: GroupValues, group: string): GroupValues {
  const match = /^(BKN|OVC|VV)|^(?!FEW|SCT|SLP|QFE|QBB)[A-Z0][A-Z]{1,2}\d{3}(?:CB|TCU)?$/.exec(group);
  if (!match) return values;
  const layer = { cover: (match[1] ?? null) as CloudLayer['cover'], baseFt: null, type: null };
  return { ...values, clouds: [...(values.clouds ?? []), layer] };
}

function toConditions(values: GroupValues): ReportedConditions {
  return {
    wind: values.wind ?? null,
    windUnit: values.windUnit ?? 'kt',
    windShear: values.windShear ?? null,
    visibilityM: values.visibilityM ?? null,
    visibilityBound: values.visibilityBound ?? null,
    visibilityUnit: values.visibilityUnit ?? null,
    weather: values.weather ?? [],
    clouds: values.clouds ?? [],
    clearSky: values.clearSky ?? null,
  };
}

const NO_CONDITIONS = toConditions({});

/** A forecast has no field for an observation's other groups, so they stay undecoded there. */
function keepForecastValues(addition: GroupValues): GroupValues | null {
  return Object.keys(addition).every((name) => name in NO_CONDITIONS) ? addition : null;
}

export function decodeSection(groups: string[], kind: 'observation' | 'forecast'): Section {
  let values: GroupValues = {};
  const undecoded: string[] = [];
  for (const group of groups) {
    const decoded = decodeGroup(group);
    const addition: GroupValues | null =
      decoded && (kind === 'observation' ? interpretInContext(decoded, values) : keepForecastValues(decoded));
    const merged: GroupValues | null = addition && mergeValues(values, addition);
    if (!merged) undecoded.push(group);
    values = merged ?? addUnknownLayer(values, group);
  }
  const { wind, visibilityUnit, weather, clouds, clearSky } = values;
  const valueByElement = { wind, visibility: visibilityUnit, weather, sky: clouds ?? clearSky };
  const statedElements = CONDITION_ELEMENTS.filter((element) => valueByElement[element]);
  return { values, conditions: toConditions(values), statedElements, undecoded };
}
