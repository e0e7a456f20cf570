/** Decoded weather in plain words. */
import { expect, it } from 'vitest';
import { listMainFacts, listOtherFacts } from '../../apps/mobile/src/screens/stations/weather/metarFacts';
import { describeChange, formatHourlyVisibility } from '../../apps/mobile/src/utils/forecastText';
import { buildWeather, formatHoursFromNow } from '../support/weatherFixtures';

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

it.each([
  ['24014G24KT', 'Wind: 240° 14 kt, gusts 24'],
  ['00000KT', 'Wind: Calm'],
  ['VRB02KT', 'Wind: Variable 2 kt'],
  ['07005G11MPS', 'Wind: 070° 5 m/s, gusts 11'],
  ['///22KT', 'Wind: 22 kt, direction not reported'],
  ['9999', 'Visibility: 10 km+'],
  ['1500', 'Visibility: 1,500 m'],
  ['1 3/4SM', 'Visibility: 1 3/4 SM'],
  ['M1/4SM', 'Visibility: Under 1/4 SM'],
  ['FEW020', 'Ceiling: None'],
  ['9999', 'Ceiling: Not reported'],
  ['VV///', 'Sky: Sky obscured (height not reported)'],
  ['SCT008 BKN015CB', 'Sky: Scattered 800 ft, broken 1,500 ft (CB)'],
  ['M00/M03', 'Temp / dew: 0 / -3 °C'],
  ['Q1009', 'QNH: 1009 hPa'],
  ['A3000', 'Altimeter: 30.00 inHg'],
  ['-TSRA', 'Weather: Thunderstorm with light rain'],
  ['VCTS VCSH', 'Weather: Thunderstorm nearby, showers nearby'],
  ['+SHRASN FZFG', 'Weather: Heavy rain and snow showers, freezing fog'],
  ['R06/2400VP6000FT', 'RVR 06: 2,400 ft to 6,000 ft+'],
  ['9999 SCT040 TEMPO TL1330 3000 RA', 'Temporarily until 13:30Z: 3,000 m · rain'],
])('words %s as "%s"', (metarBody, expected) => {
  const { metar } = buildWeather({ metarBody });
  const lines = [...listMainFacts(metar), ...listOtherFacts(metar)].map(({ label, value }) =>
    normalizeSpaces(`${label}: ${value}`),
  );
  expect(lines).toContain(expected);
});

it.each([
  ['28009KT', '280° 9 kt'],
  ['P6SM NSW', '6 SM+ · no significant weather'],
  ['CAVOK', '10 km+ · no significant cloud (CAVOK)'],
])('words only what the change %s states', (change, expected) => {
  const { taf } = buildWeather({
    tafBody: `24015KT 4000 RA BKN008 BECMG ${formatHoursFromNow(2, 4)} ${change}`,
  });
  expect(normalizeSpaces(describeChange(taf.periods[1]))).toBe(expected);
});

it.each([
  [24.1, 'm', '10 km+'],
  [8.9, 'm', '8 km'],
  [0.86, 'm', '800 m'],
  [0.04, 'm', '<100 m'],
  [4.7, 'SM', '2 3/4 SM'],
  [0.2, 'SM', '<1/4 SM'],
])('rounds a forecast visibility of %d km down, in %s', (visibilityKm, unit, expected) => {
  expect(normalizeSpaces(formatHourlyVisibility(visibilityKm, unit))).toBe(expected);
});
