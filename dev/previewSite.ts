/** A production build of the preview with a server of its own, for browser tests and benchmarks. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { PREVIEW_DIRECTORY, runExpo } from './expoCli';
import { createTemporaryDatabase } from './postgres';
import { startStack } from './stack';

const HOST = '127.0.0.1';

/** Builds an Expo project for the web and returns a server, not yet listening, for the result. */
export async function buildStaticSite(projectDirectory: string, apiUrl: string): Promise<FastifyInstance> {
  await runExpo(projectDirectory, ['export', '--platform', 'web']);
  const root = path.join(projectDirectory, 'dist');
  const site = Fastify({ forceCloseConnections: true });
  await site.register(fastifyStatic, {
    root,
    index: false,
    allowedPath: (pathName) => pathName !== '/',
    maxAge: '1d',
  });
  site.setNotFoundHandler(async (_request, reply) => {
    const html = await readFile(path.join(root, 'index.html'), 'utf8');
    return reply
      .type('text/html')
      .send(html.replace('<head>', `<head><meta name="api-url" content="${apiUrl}">`));
  });
  return site;
}

/** The caller makes `site` listen, after adding any routes of its own. */
export async function startPreviewStack() {
  const apiUrl = `http://${HOST}:${await getPort({ host: HOST })}`;
  const site = await buildStaticSite(PREVIEW_DIRECTORY, apiUrl);
  const temporaryDatabase = await createTemporaryDatabase();
  const stack = await startStack({
    databaseUrl: temporaryDatabase.url,
    host: HOST,
    apiUrl,
    environment: { RATE_LIMIT_FACTOR: '100' },
  });

  async function stop(): Promise<void> {
    await Promise.all([site.close(), stack.stop()]);
    await temporaryDatabase.drop();
  }
  return { stack, site, stop };
}
