import { describe, expect, it } from 'vitest';
import { buildUnsetWeather, TEST_STATIONS } from '../support/fixtures';
import { setUpBackends } from './backends';

describe.each(await setUpBackends())('stations on $name', (backend) => {
  it("returns every station's detail in name order", async () => {
    const { api } = await backend.signUp();
    const expected = TEST_STATIONS.map((station) => ({ ...station, updatedAt: expect.any(String) }));
    expect((await api.fetchNetwork(null)).stations).toEqual(expected);
  });

  it('returns nothing for an unchanged network', async () => {
    const { api } = await backend.signUp();
    const { etag } = await api.fetchNetwork(null);
    expect(await api.fetchNetwork(etag)).toBeNull();
  });

  it('answers not_found for an unknown station', async () => {
    const { api } = await backend.signUp();
    await expect(api.fetchStation('nowhere')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('reports the guide as unset without a source', async () => {
    const { api } = await backend.signUp();
    expect(await api.fetchGuide('ams')).toEqual({
      items: null,
      status: 'unset',
      asOf: null,
      credit: null,
      cacheMinutes: 0,
    });
  });

  it('answers not_found for an unknown diagram image', async () => {
    const { api } = await backend.signUp();
    await expect(api.fetchDiagramImage('0'.repeat(64))).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a diagram image without a session', async () => {
    const request = backend.connectApi('expired').fetchDiagramImage('0'.repeat(64));
    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('returns weather without parts when no source is set', async () => {
    const { api } = await backend.signUp();
    expect(await api.fetchWeather('ams')).toEqual({
      ...buildUnsetWeather('EHAM'),
      fetchedAt: expect.any(String),
    });
  });

  it('keeps one favorite when it is added twice', async () => {
    const { api } = await backend.signUp();
    await api.addFavorite('ams');
    await api.addFavorite('ams');
    expect(await api.listFavorites()).toMatchObject([{ stationId: 'ams' }]);
  });

  it('removes a favorite', async () => {
    const { api } = await backend.signUp();
    await api.addFavorite('ams');
    await api.removeFavorite('ams');
    expect(await api.listFavorites()).toEqual([]);
  });
});
