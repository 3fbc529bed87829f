import { describe, expect, it, vi } from 'vitest';

import { fetchTranscript } from './fetch-transcript';
import type { FetchText } from './web-fetcher';
import { findYouTubeVideoId, isYouTubeUrl } from './youtube';

const CLIENT = { clientName: 'ANDROID', clientVersion: '1.2.3' };
const VTT = 'WEBVTT\n\n00:01.000 --> 00:03.000\nIce melts.';
const CUES = [{ startSeconds: 1, endSeconds: 3, text: 'Ice melts.' }];

/** Maps URLs to a body or a status. Nothing here opens a connection. */
type Pages = Record<string, string | number | object>;

function createFakeFetcher(pages: Pages): FetchText {
  return async (url) => {
    const page = pages[url] ?? 404;
    if (typeof page === 'number') return { url, status: page, text: '' };
    return { url, status: 200, text: typeof page === 'string' ? page : JSON.stringify(page) };
  };
}

function fetchFrom(pages: Pages, url: string) {
  return fetchTranscript(createFakeFetcher(pages), url, CLIENT);
}

describe('YouTube', () => {
  const VIDEO_URL = 'https://youtu.be/abcDEF123_-';
  const WATCH_URL = 'https://www.youtube.com/watch?v=abcDEF123_-';
  const PLAYER_URL = 'https://www.youtube.com/youtubei/v1/player?key=KEY';
  const TRACK_URL = 'https://www.youtube.com/api/timedtext?lang=en';

  function buildPlayer(captionTracks: object[]): object {
    return {
      playabilityStatus: { status: 'OK' },
      videoDetails: { title: 'Glaciers' },
      captions: { playerCaptionsTracklistRenderer: { captionTracks } },
    };
  }

  const PAGES = {
    [WATCH_URL]: '<script>ytcfg.set({"INNERTUBE_API_KEY":"KEY"})</script>',
    [PLAYER_URL]: buildPlayer([{ baseUrl: `${TRACK_URL}&fmt=srv3`, languageCode: 'en' }]),
    [TRACK_URL]: '<transcript><text start="1" dur="2">It&amp;#39;s ice.</text></transcript>',
  };

  it.each([
    'https://www.youtube.com/watch?feature=share&v=abcDEF123_-&t=4s',
    'https://m.youtube.com/watch?v=abcDEF123_-',
    'https://youtu.be/abcDEF123_-?si=tracking',
    'https://youtube.com/shorts/abcDEF123_-',
    'https://www.youtube.com/live/abcDEF123_-',
    'https://youtube-nocookie.com/embed/abcDEF123_-',
    'https://www.youtube.com/v/abcDEF123_-',
  ])('finds the video id in %s', (url) => {
    expect(findYouTubeVideoId(new URL(url))).toBe('abcDEF123_-');
  });

  it.each([
    'https://www.youtube.com/embed/videoseries?list=PL1',
    'https://www.youtube.com/@channel',
  ])('finds no video id in %s', (url) => {
    expect(findYouTubeVideoId(new URL(url))).toBeNull();
  });

  it('does not take a similar host name for YouTube', () => {
    expect(isYouTubeUrl(new URL('https://notyoutube.com/watch?v=abcDEF123_-'))).toBe(false);
  });

  it('returns the title and the decoded captions', async () => {
    expect(await fetchFrom(PAGES, VIDEO_URL)).toEqual({
      title: 'Glaciers',
      cues: [{ startSeconds: 1, endSeconds: 3, text: "It's ice." }],
    });
  });

  it('sends the configured client to the player endpoint', async () => {
    const fetchText = vi.fn(createFakeFetcher(PAGES));

    await fetchTranscript(fetchText, VIDEO_URL, CLIENT);

    expect(JSON.parse(fetchText.mock.calls[1]![1]!.body!).context.client).toEqual(CLIENT);
  });

  it('prefers human captions in the spoken language', async () => {
    const player = buildPlayer([
      { baseUrl: `${TRACK_URL}&translated`, languageCode: 'en' },
      { baseUrl: `${TRACK_URL}&automatic`, languageCode: 'de', kind: 'asr' },
      { baseUrl: TRACK_URL, languageCode: 'de-DE' },
    ]);

    const { cues } = await fetchFrom({ ...PAGES, [PLAYER_URL]: player }, VIDEO_URL);

    expect(cues).toHaveLength(1);
  });

  it.each([
    [
      'no caption tracks',
      'no_transcript',
      { [PLAYER_URL]: { playabilityStatus: { status: 'OK' } } },
    ],
    ['status 429', 'video_blocked', { [WATCH_URL]: 429 }],
    ['a CAPTCHA page', 'video_blocked', { [WATCH_URL]: '<div class="g-recaptcha">' }],
    ['an empty caption body', 'video_blocked', { [TRACK_URL]: '' }],
    [
      'a bot check',
      'video_blocked',
      { [PLAYER_URL]: { playabilityStatus: { status: 'LOGIN_REQUIRED', reason: 'not a bot' } } },
    ],
    [
      'a private video',
      'video_unavailable',
      { [PLAYER_URL]: { playabilityStatus: { status: 'LOGIN_REQUIRED', reason: 'Private' } } },
    ],
  ])('reports %s as %s', async (_description, code, pages) => {
    await expect(fetchFrom({ ...PAGES, ...pages }, VIDEO_URL)).rejects.toMatchObject({ code });
  });
});

describe('other sites', () => {
  it.each([
    ['fileUrl', 'https://tube.example/en.vtt'],
    ['captionPath', '/en.vtt'],
  ])('reads PeerTube captions through %s', async (field, trackUrl) => {
    const pages = {
      'https://tube.example/api/v1/videos/k2Xa': { name: 'Glaciers' },
      'https://tube.example/api/v1/videos/k2Xa/captions': {
        data: [{ language: { id: 'en' }, [field]: trackUrl }],
      },
      'https://tube.example/en.vtt': VTT,
    };

    expect(await fetchFrom(pages, 'https://tube.example/w/k2Xa')).toEqual({
      title: 'Glaciers',
      cues: CUES,
    });
  });

  it('reads the captions of an unlisted Vimeo video', async () => {
    const config = { request: { text_tracks: [{ lang: 'en', url: '/texttrack/7.vtt' }] } };
    const pages = {
      'https://player.vimeo.com/video/42?h=01234abcde': `<script>window.playerConfig = ${JSON.stringify(config)}</script>`,
      'https://player.vimeo.com/texttrack/7.vtt': VTT,
    };

    expect((await fetchFrom(pages, 'https://vimeo.com/42/01234abcde')).cues).toEqual(CUES);
  });

  it("reads a page's English track and skips its chapter track", async () => {
    const pages = {
      'https://school.example/w/ice': `<title>Ice &amp; snow</title><video>
        <track kind="chapters" srclang="en" src="chapters.vtt">
        <track srclang="de" src="de.vtt"><track srclang="en-GB" src="en.vtt"></video>`,
      'https://school.example/w/en.vtt': VTT,
    };

    expect(await fetchFrom(pages, 'https://school.example/w/ice')).toEqual({
      title: 'Ice & snow',
      cues: CUES,
    });
  });

  it('reads a direct caption file', async () => {
    const url = 'https://school.example/ice.vtt';

    expect((await fetchFrom({ [url]: VTT }, url)).cues).toEqual(CUES);
  });

  it.each([
    [403, 'video_blocked'],
    [404, 'video_unavailable'],
    [503, 'video_unreachable'],
  ])('reports status %i as %s', async (status, code) => {
    const url = 'https://school.example/ice';

    await expect(fetchFrom({ [url]: status }, url)).rejects.toMatchObject({ code });
  });
});
