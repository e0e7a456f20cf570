/** Routes that start and end sessions, and the profile. */
import { sessionGrantSchema, signInSchema, signUpSchema } from '@planeside/domain/account';
import { profileSchema, profileUpdateSchema } from '@planeside/domain/profile';
import { signIn, signOut, signUp } from '../services/accounts';
import type { ServerContext } from '../services/context';
import { getUserProfile, saveProfile } from '../services/profiles';
import { NO_CONTENT, type Router } from './router';

const tags = ['Account'];

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/auth/signup',
    {
      schema: {
        tags,
        summary: 'Create an account',
        body: signUpSchema,
        response: { 201: sessionGrantSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await signUp(context, request.body)),
  );

  router.post(
    '/auth/login',
    { schema: { tags, summary: 'Sign in', body: signInSchema, response: { 200: sessionGrantSchema } } },
    (request) => signIn(context, request.body),
  );
}

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/auth/logout',
    { schema: { tags, summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await signOut(context, request.session);
      return reply.code(204).send();
    },
  );

  router.get(
    '/profile',
    { schema: { tags, summary: 'Read the profile', response: { 200: profileSchema } } },
    (request) => getUserProfile(context.database, request.session.userId),
  );

  router.put(
    '/profile',
    {
      schema: {
        tags,
        summary: 'Save the profile',
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    (request) => saveProfile(context.database, request.session.userId, request.body),
  );
}
