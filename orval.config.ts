import { defineConfig } from 'orval';

import { widenResponseEnums, writeResponseIndex } from './dev/codegen/responseEnums';
import { writeRouteResponses } from './dev/codegen/routeResponses';

const input = { target: 'server/openapi.json' };

export default defineConfig({
  api: {
    input: { ...input, override: { transformer: widenResponseEnums } },
    hooks: {
      afterAllFilesWrite: () => {
        writeResponseIndex(input.target, 'src/http/generated/responseIndex.ts');
        writeRouteResponses(input.target, 'src/http/generated/routeResponses.ts');
      },
    },
    output: {
      target: 'src/http/generated/api.ts',
      client: 'axios-functions',
      mode: 'split',
      override: { mutator: { path: 'src/http/client.ts', name: 'sendRequest' } },
    },
  },
  // The request schemas that forms validate with, so each input rule is declared on the server only.
  validation: {
    input,
    output: {
      target: 'src/http/generated/validation.ts',
      client: 'zod',
      override: {
        zod: {
          generate: { body: true, param: false, query: false, header: false, response: false },
          dateTimeOptions: { offset: true },
        },
      },
    },
  },
});
