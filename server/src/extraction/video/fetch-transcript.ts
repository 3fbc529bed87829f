import { ExtractionError } from '../extraction-error';
import type { VideoTranscript } from '../types';
import { fetchPeerTubeTranscript } from './peertube';
import { fetchVimeoTranscript, isVimeoUrl } from './vimeo';
import type { FetchText } from './web-fetcher';
import { fetchWebPageTranscript } from './web-page';
import { fetchYouTubeTranscript, isYouTubeUrl, type YouTubeClient } from './youtube';

async function fetchFromSite(
  fetchText: FetchText,
  url: URL,
  youTubeClient: YouTubeClient,
): Promise<VideoTranscript> {
  if (isYouTubeUrl(url)) return fetchYouTubeTranscript(fetchText, url, youTubeClient);
  if (isVimeoUrl(url)) return fetchVimeoTranscript(fetchText, url);
  return (await fetchPeerTubeTranscript(fetchText, url)) ?? fetchWebPageTranscript(fetchText, url);
}

export async function fetchTranscript(
  fetchText: FetchText,
  videoUrl: string,
  youTubeClient: YouTubeClient,
): Promise<VideoTranscript> {
  const transcript = await fetchFromSite(fetchText, new URL(videoUrl), youTubeClient);
  if (transcript.cues.length === 0) {
    throw new ExtractionError('no_transcript', 'No transcript available');
  }
  return transcript;
}
