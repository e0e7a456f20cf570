/** A small clean network, and helpers that write edited copies of it for one test. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import { readNetwork } from '../../src/services/network/readNetwork';

export const CLEAN_FILES = {
  'stations.csv': `id,name,icao,iata,city,country,lat,lng,timezone,address,hours,notes
teb,Teterboro,KTEB,TEB,Teterboro,US,40.8535,-74.0665,America/New_York,"West Ramp, Teterboro",24 hours,
007,Zürich,LSZH,ZRH,Zürich,CH,47.4475,8.5725,Europe/Zurich,East Apron,Daily,Slots required`,
  'contacts.csv': `stationId,role,phone,email,afterHoursPhone
teb,service,+1 201-555-0142 ext. 212,teb.ops@fbo.example,
teb,sales,(201) 555-0177,teb.sales@fbo.example,
007,service,0445550142,zrh.ops@fbo.example,+41 44 555 01 99 x5
007,sales,044 555 01 77,zrh.sales@fbo.example,`,
  'hours.csv': `stationId,day,opens,closes
teb,Mon,00:00,24:00
007,Fri,06:00,02:00`,
  'amenities.csv': `stationId,category,label,requestable
teb,Aircraft,Ground power,yes
teb,Aircraft,Hangar,no`,
  'frequencies.csv': `stationId,name,mhz
teb,Tower,119.500
007,ATIS,125.725`,
  'runways.csv': `stationId,end1,lat1,lng1,end2,lat2,lng2,lengthFt,widthFt,surface
teb,06,40.8467,-74.0703,24,40.8577,-74.0541,6013,150,Asphalt`,
  'recommendations.csv': `stationId,title,category,description,lat,lng
teb,The Brass Propeller,Restaurant,"Steaks; a ""late"" kitchen",40.862,-74.076`,
};

export async function createTestDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'planeside-network-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes the clean files with `overrides` and returns their directory. A `null` content omits the file. */
export async function writeNetwork(overrides = {}) {
  const directory = await createTestDirectory();
  for (const [fileName, content] of Object.entries({ ...CLEAN_FILES, ...overrides })) {
    if (content !== null) await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}

export function editFile(fileName, searchValue, replacement) {
  const content = CLEAN_FILES[fileName].replace(searchValue, () => replacement);
  if (content === CLEAN_FILES[fileName]) throw new Error(`${fileName} does not contain ${searchValue}`);
  return { [fileName]: content };
}

export function appendRow(fileName, row) {
  return { [fileName]: `${CLEAN_FILES[fileName]}\n${row}` };
}

export function editEveryFile(editText) {
  return Object.fromEntries(
    Object.entries(CLEAN_FILES).map(([fileName, text]) => [fileName, editText(text)]),
  );
}

export function parseRows(text) {
  return Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
}

export async function readStations(overrides = {}) {
  return (await readNetwork(await writeNetwork(overrides))).stations;
}
