// Every HTTP operation with its shared schemas, keyed by method and path.

import * as contracts from '@highbeam/shared';
import { z } from 'zod';

export interface Operation {
  summary: string;
  /** Absent for an operation that needs no token. */
  role?: 'user' | 'moderator';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Success bodies by status; null for a response with no body. */
  responses: Record<number, z.ZodType | null>;
  /** The codes besides those that `listErrorCodes` derives. */
  errorCodes?: contracts.ErrorCode[];
}

const { cameraResponseSchema, eventResponseSchema, sessionSchema } = contracts;

export const OPERATIONS: Record<string, Operation> = {
  'POST /auth/register': {
    summary: 'Sign up',
    body: contracts.registerRequestSchema,
    responses: { 201: sessionSchema },
    errorCodes: ['taken'],
  },
  'POST /auth/login': {
    summary: 'Sign in',
    body: contracts.loginRequestSchema,
    responses: { 200: sessionSchema },
    errorCodes: ['unauthorized', 'forbidden'],
  },
  'POST /auth/logout': {
    summary: 'Revoke the token',
    role: 'user',
    responses: { 204: null },
  },
  'POST /auth/reset-code': {
    summary: 'Mail a reset code, if the address has an account',
    body: contracts.resetCodeRequestSchema,
    responses: { 204: null },
  },
  'POST /auth/reset': {
    summary: 'Set a new password and revoke all earlier tokens',
    body: contracts.resetRequestSchema,
    responses: { 200: sessionSchema },
  },
  'GET /account': {
    summary: 'Read the signed-in user',
    role: 'user',
    responses: { 200: contracts.userResponseSchema },
  },
  'DELETE /account': {
    summary: 'Delete the account and its votes',
    role: 'user',
    responses: { 204: null },
  },
  'GET /account/reports': {
    summary: 'List own reports, newest first',
    role: 'user',
    responses: { 200: contracts.ownReportsSchema },
  },
  'GET /account/votes': {
    summary: 'List own votes, newest first',
    role: 'user',
    responses: { 200: contracts.ownVotesResponseSchema },
  },
  'GET /cameras': {
    summary: 'List the visible cameras in tiles',
    query: contracts.tileQuerySchema,
    responses: {
      200: contracts.cameraTilesResponseSchema,
      304: null,
    },
  },
  'POST /cameras': {
    summary: 'Report a camera; a resent id gets 200',
    role: 'user',
    body: contracts.createCameraRequestSchema,
    responses: { 200: cameraResponseSchema, 201: cameraResponseSchema },
    errorCodes: [
      'not_found',
      'duplicate_camera',
      'taken',
      'not_covered',
      'daily_limit',
    ],
  },
  'GET /cameras/:id': {
    summary: 'Read a camera and its submitter’s nickname',
    responses: { 200: contracts.cameraDetailResponseSchema },
  },
  'PATCH /cameras/:id': {
    summary: 'Edit an own pending camera',
    role: 'user',
    body: contracts.editCameraRequestSchema,
    responses: { 200: cameraResponseSchema },
    errorCodes: ['forbidden', 'duplicate_camera', 'not_pending', 'not_covered'],
  },
  'DELETE /cameras/:id': {
    summary: 'Delete an own pending camera',
    role: 'user',
    responses: { 204: null },
    errorCodes: ['forbidden', 'not_pending'],
  },
  'POST /cameras/:id/problems': {
    summary: 'Report a problem with a camera',
    role: 'user',
    body: contracts.problemRequestSchema,
    responses: { 200: cameraResponseSchema },
    errorCodes: ['daily_limit'],
  },
  'GET /events': {
    summary: 'List the live events in tiles',
    query: contracts.tileQuerySchema,
    responses: {
      200: contracts.eventTilesResponseSchema,
      304: null,
    },
  },
  'POST /events': {
    summary: 'Report an event; a resent id gets 200',
    role: 'user',
    body: contracts.createEventRequestSchema,
    responses: { 200: eventResponseSchema, 201: eventResponseSchema },
    errorCodes: ['not_found', 'taken', 'not_covered', 'expired', 'daily_limit'],
  },
  'PATCH /events/:id': {
    summary: 'Edit an own live event',
    role: 'user',
    body: contracts.editEventRequestSchema,
    responses: { 200: eventResponseSchema },
    errorCodes: ['forbidden', 'not_covered'],
  },
  'DELETE /events/:id': {
    summary: 'Delete an own live event',
    role: 'user',
    responses: { 204: null },
    errorCodes: ['forbidden'],
  },
  'POST /votes': {
    summary: 'Cast or change a vote',
    role: 'user',
    body: contracts.voteRequestSchema,
    responses: { 200: contracts.targetResponseSchema },
    errorCodes: ['own_report', 'not_found'],
  },
  'GET /moderation': {
    summary: 'List disputed, problem and hidden cameras',
    role: 'moderator',
    responses: {
      200: contracts.moderationResponseSchema,
    },
  },
  'POST /moderation/:id/hide': {
    summary: 'Hide a camera',
    role: 'moderator',
    responses: { 200: cameraResponseSchema },
  },
  'POST /moderation/:id/restore': {
    summary: 'Activate a camera and clear its down-votes and problems',
    role: 'moderator',
    responses: { 200: cameraResponseSchema },
    errorCodes: ['duplicate_camera'],
  },
  'PATCH /moderation/:id': {
    summary: 'Correct a camera and clear its problems',
    role: 'moderator',
    body: contracts.correctCameraRequestSchema,
    responses: { 200: cameraResponseSchema },
  },
  'GET /search': {
    summary: 'Search for places',
    query: contracts.searchQuerySchema,
    responses: { 200: contracts.searchResponseSchema },
    errorCodes: ['throttled'],
  },
  'GET /route': {
    summary: 'Plan a driving route',
    query: contracts.routeQuerySchema,
    responses: { 200: contracts.encodedRouteSchema },
    errorCodes: ['no_route', 'throttled'],
  },
  'GET /countries': {
    summary: 'List the covered countries',
    responses: {
      200: z.object({ countries: z.array(contracts.countrySchema) }),
    },
  },
  'GET /health': {
    summary: 'Check that the database answers',
    responses: { 200: contracts.healthResponseSchema },
  },
};

export function listErrorCodes(operationKey: string): contracts.ErrorCode[] {
  const { role, query, body, errorCodes = [] } = OPERATIONS[operationKey];
  const codes = new Set(errorCodes).add('unavailable');
  if (query || body) codes.add('invalid');
  if (operationKey.includes(':id')) codes.add('invalid').add('not_found');
  if (role) codes.add('unauthorized');
  if (role === 'moderator') codes.add('forbidden');
  if (!operationKey.startsWith('GET')) {
    codes.add('invalid').add('too_large').add('throttled');
  }
  return [...codes];
}
