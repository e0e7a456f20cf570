/** Routes for sessions, mailed codes, the profile and account deletion. */
import {
  codeRequestSchema,
  emailVerificationSchema,
  passwordResetSchema,
  sessionGrantSchema,
  signInSchema,
  signUpSchema,
} from '@planeside/domain/account';
import { profileSchema, profileUpdateSchema } from '@planeside/domain/profile';
import { z } from 'zod';
import { deleteAccount } from '../services/accountDeletion';
import { resetPassword, signIn, signOut, signUp, verifyEmail } from '../services/accounts';
import { requestCode } from '../services/codes';
import type { ServerContext } from '../services/context';
import { getUserProfile, saveProfile } from '../services/profiles';
import { createAuthLimitHook } from './rateLimits';
import { NO_CONTENT, type Router } from './router';

const tags = ['Account'];

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  const onRequest = createAuthLimitHook(context);

  router.post(
    '/auth/signup',
    {
      onRequest,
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
    {
      onRequest,
      schema: { tags, summary: 'Sign in', body: signInSchema, response: { 200: sessionGrantSchema } },
    },
    (request) => signIn(context, request.body),
  );

  router.post(
    '/auth/codes',
    {
      onRequest,
      schema: {
        tags,
        summary: 'Mail a code, if the address has an account',
        body: codeRequestSchema,
        response: { 202: z.object({}).describe('Accepted') },
      },
    },
    async (request, reply) => {
      await requestCode(context, request.body);
      return reply.code(202).send({});
    },
  );

  router.post(
    '/auth/reset',
    {
      onRequest,
      schema: {
        tags,
        summary: 'Set a new password with a mailed code, and end all other sessions',
        body: passwordResetSchema,
        response: { 200: sessionGrantSchema },
      },
    },
    (request) => resetPassword(context, request.body),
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

  router.post(
    '/auth/verify',
    {
      schema: {
        tags,
        summary: 'Confirm the e-mail address with a mailed code',
        body: emailVerificationSchema,
        response: { 200: profileSchema },
      },
    },
    (request) => verifyEmail(context, request.session.userId, request.body.code),
  );

  router.delete(
    '/account',
    { schema: { tags, summary: 'Delete the account and anonymize its trips', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(context, request.session.userId);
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
