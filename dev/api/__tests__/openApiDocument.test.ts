import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../../packages/server/src/app';
import { createRoutingEngine } from '../../../packages/server/src/services/routing/routingEngine';
import { startTestServer } from '../../../packages/server/test/testServer';
import { buildOpenApiDocument, OPENAPI_PATH } from '../openApiDocument';
import { OPERATIONS } from '../operations';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map(
      method => `${method.toUpperCase()} ${route.path}`
    );
  });
}

test('docs/openapi.json is what `npm run docs:openapi` generates', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));

  expect(committedDocument).toEqual(buildOpenApiDocument());
});

test('the documented operations are exactly the routes of the app', async () => {
  const { context, close } = await startTestServer();
  onTestFinished(close);

  const app = createApp(
    context,
    createRoutingEngine(context.settings, context.logger)
  );

  expect(Object.keys(OPERATIONS).sort()).toEqual(listRoutes(app.router).sort());
});
