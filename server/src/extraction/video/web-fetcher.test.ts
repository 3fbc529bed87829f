import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { startLoopbackSite } from '../../../test/loopback-site';
import { createWebFetcher } from './web-fetcher';

const trustedSite = await startLoopbackSite();
const privateSite = await startLoopbackSite();
const fetchText = createWebFetcher([trustedSite.origin]);

trustedSite.app
  .get('/page', (_request, response) => response.send('Ice'))
  .get('/moved', (_request, response) => response.redirect('/page'))
  .get('/loop', (_request, response) => response.redirect('/loop'))
  .get('/to-private', (_request, response) => response.redirect(privateSite.origin))
  .get('/endless-video', (_request, response) => response.type('mp4').write('frames'))
  .get('/reset', (request) => request.socket.destroy())
  .get('/inflating', (_request, response) => {
    response.set('Content-Encoding', 'gzip').send(gzipSync(Buffer.alloc(5 * 1024 * 1024)));
  });

describe('createWebFetcher', () => {
  it('follows a redirect and returns the final URL', async () => {
    const response = await fetchText(`${trustedSite.origin}/moved`);

    expect(response).toEqual({ url: `${trustedSite.origin}/page`, status: 200, text: 'Ice' });
  });

  it.each([
    ['a private address', privateSite.origin],
    ['a name that resolves to one', privateSite.origin.replace('127.0.0.1', 'localhost')],
    ['a redirect to one', `${trustedSite.origin}/to-private`],
    ['a URL that is not http', 'data:text/vtt,WEBVTT'],
  ])('refuses %s without sending a request there', async (_description, url) => {
    await expect(fetchText(url)).rejects.toMatchObject({ code: 'url_not_allowed' });
    expect(privateSite.requestedPaths).toEqual([]);
  });

  it.each(['/loop', '/inflating', '/reset'])('gives up on %s', async (path) => {
    await expect(fetchText(trustedSite.origin + path)).rejects.toMatchObject({
      code: 'video_unreachable',
    });
  });

  it('does not download a video file', async () => {
    expect((await fetchText(`${trustedSite.origin}/endless-video`)).text).toBe('');
  });
});
