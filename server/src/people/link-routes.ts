import { ez, type Routing } from 'express-zod-api';
import { z } from 'zod';

import { createContentEndpoints } from '../http/content-endpoints';
import { idInputSchema } from '../http/schemas';

const TITLE_BY_ROUTE = {
  people: 'Study together on Riffle',
  'shared-decks': 'A deck on Riffle',
} as const;

const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-content: center; gap: 16px;
    padding: 0 24px; background: #141414; color: #f0ede8; text-align: center;
    font: 17px/1.4 system-ui, sans-serif }
  h1, p { margin: 0 }
  p { color: #aba59e }
  a { padding: 15px; border-radius: 16px; background: #fff; color: #141414; font-weight: 700;
    text-decoration: none }`;

function renderLinkPage(title: string, appUrl: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${appUrl}">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${STYLE}</style>
<h1>${title}</h1>
<p>This link opens on a phone that has the Riffle app.</p>
<a href="${appUrl}">Open in Riffle</a>
</html>`;
}

export const linkRoutes: Routing = {
  'get /links/:route/:id': createContentEndpoints('text/html', 'public, max-age=86400').build({
    operationId: 'getLinkPage',
    description: 'Forwards a shared link to the app. It reads no data, so it needs no session.',
    input: idInputSchema.extend({ route: z.enum(['people', 'shared-decks']) }),
    output: z.object({ content: ez.buffer() }),
    handler: async ({ input: { route, id } }) => ({
      content: Buffer.from(renderLinkPage(TITLE_BY_ROUTE[route], `riffle://${route}/${id}`)),
    }),
  }),
};
