// Builds the OpenAPI document from the operations and the shared schemas.

import * as contracts from '@highbeam/shared';
import { STATUS_CODES } from 'node:http';
import path from 'node:path';
import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import manifest from '../../package.json' with { type: 'json' };
import { listErrorCodes, OPERATIONS } from './operations';

export const OPENAPI_PATH = path.join(
  import.meta.dirname,
  '../../docs/openapi.json'
);

const NAMED_SCHEMAS = {
  Camera: contracts.cameraSchema,
  CameraDetail: contracts.cameraDetailSchema,
  Country: contracts.countrySchema,
  Error: contracts.errorBodySchema,
  Event: contracts.roadEventSchema,
  LiveClientMessage: contracts.liveClientMessageSchema,
  LiveServerMessage: contracts.liveServerMessageSchema,
  ModerationCamera: contracts.moderationCameraSchema,
  Place: contracts.placeSchema,
  Route: contracts.encodedRouteSchema,
  Session: contracts.sessionSchema,
  TileCamera: contracts.tileCameraSchema,
  User: contracts.userSchema,
  Vote: contracts.voteSchema,
};

const LIVE_OPERATION: ZodOpenApiOperationObject = {
  summary: 'Open a WebSocket that announces changed tiles',
  description:
    'The client sends LiveClientMessage and receives LiveServerMessage, as JSON text frames.',
  responses: { 101: { description: 'Switching Protocols' } },
};

function buildContent(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function buildResponses(operationKey: string) {
  const responses: Record<string, ZodOpenApiResponseObject> = {};
  for (const [status, schema] of Object.entries(
    OPERATIONS[operationKey].responses
  )) {
    responses[status] = {
      description: STATUS_CODES[status] ?? status,
      ...(schema && { content: buildContent(schema) }),
    };
  }
  const errorCodes = listErrorCodes(operationKey);
  const getStatus = (code: contracts.ErrorCode) =>
    contracts.ERROR_STATUSES[code];
  for (const status of errorCodes.map(getStatus)) {
    responses[status] = {
      description: errorCodes
        .filter(code => getStatus(code) === status)
        .join(', '),
      content: buildContent(contracts.errorBodySchema),
    };
  }
  return responses;
}

function buildOperation(operationKey: string): ZodOpenApiOperationObject {
  const { summary, role, query, body } = OPERATIONS[operationKey];
  return {
    summary,
    ...(role && { security: [{ bearerToken: [] }] }),
    requestParams: {
      ...(query && { query }),
      ...(operationKey.includes(':id') && { path: contracts.idParamsSchema }),
    },
    requestBody: body && { required: true, content: buildContent(body) },
    responses: buildResponses(operationKey),
  };
}

export function buildOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const operationKey of Object.keys(OPERATIONS)) {
    const [method, template] = operationKey.replace(':id', '{id}').split(' ');
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: buildOperation(operationKey),
    };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Highbeam API', version: manifest.version },
      paths: { ...paths, '/live': { get: LIVE_OPERATION } },
      components: {
        schemas: NAMED_SCHEMAS,
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    {
      override({ jsonSchema }) {
        // Responses may gain fields, so clients must accept unknown ones.
        delete jsonSchema.additionalProperties;
        // A format such as date-time says the same as its long pattern.
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    }
  );
}
