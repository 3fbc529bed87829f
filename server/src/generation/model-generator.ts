import { MAX_GENERATED_CARD_COUNT, MIN_GENERATED_CARD_COUNT } from '@riffle/domain';
import OpenAI from 'openai';

import { GenerationError } from './generation-error';
import { buildMessages, REPLY_JSON_SCHEMA } from './model/card-prompt';
import { parseReply } from './model/parse-reply';
import { splitIntoChunks } from './model/split-into-chunks';
import { sampleEvenly } from './text/sample-evenly';
import type { GenerateCards, GeneratedCard } from './types';

export interface ModelSettings {
  /** Address of an OpenAI-compatible API, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  /** Size of the model's context window, which holds instructions, material and reply. */
  contextTokenCount?: number;
}

interface ChunkRequest {
  material: string;
  cardCount: number;
  attempt: number;
}

const DEFAULT_CONTEXT_TOKEN_COUNT = 4_096;
const INSTRUCTION_TOKEN_COUNT = 450;
const TOKENS_PER_CARD = 180;
/** Lower than the usual 4, because Ollama silently discards the start of a prompt that overflows. */
const BYTES_PER_TOKEN = 3;
const CHARACTERS_PER_CARD = 300;
const MIN_CHUNK_LENGTH = 400;
const MAX_CHUNK_COUNT = 20;
const MAX_RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

function isContextOverflow(error: unknown): boolean {
  return error instanceof OpenAI.BadRequestError && /context/i.test(error.message);
}

/** The server's message may quote the material, so only the status or error class is reported. */
function toGenerationError(error: unknown): GenerationError {
  const status: unknown = error instanceof OpenAI.APIError ? error.status : undefined;
  const reason = typeof status === 'number' ? `status ${status}` : 'a connection error or timeout';
  return new GenerationError('model_unavailable', `Chat completion request failed with ${reason}`);
}

function planChunkRequests(text: string, tokenCount: number, attempt: number): ChunkRequest[] {
  const bytesPerCharacter = Buffer.byteLength(text) / Math.max(text.length, 1);
  const maxLength = Math.floor((tokenCount * BYTES_PER_TOKEN) / Math.max(bytesPerCharacter, 1));
  const chunks = sampleEvenly(
    splitIntoChunks(text, Math.max(maxLength, MIN_CHUNK_LENGTH)),
    MAX_CHUNK_COUNT,
  );
  const totalLength = chunks.join('').length;
  const totalCardCount = Math.min(
    Math.max(totalLength / CHARACTERS_PER_CARD, MIN_GENERATED_CARD_COUNT + 1),
    MAX_GENERATED_CARD_COUNT,
  );
  const maxCardCount = Math.max(Math.floor(tokenCount / TOKENS_PER_CARD), 1);
  return chunks.map((material) => ({
    material,
    cardCount: Math.min(Math.ceil((totalCardCount * material.length) / totalLength), maxCardCount),
    attempt,
  }));
}

/** Generates cards through the operator's own model server. */
export function createModelGenerator(settings: ModelSettings): GenerateCards {
  // Without an address, the client would send study text to its hosted default.
  if (!URL.canParse(settings.baseUrl)) throw new Error('baseUrl must be an absolute URL');

  // The client retries 429, 5xx and connection errors with exponential backoff.
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey ?? 'none',
    organization: null,
    project: null,
    maxRetries: MAX_RETRY_COUNT,
    logLevel: 'off',
  });
  const { contextTokenCount = DEFAULT_CONTEXT_TOKEN_COUNT } = settings;
  /** The material and the reply each get half of what the instructions leave. */
  const tokenCount = Math.floor((contextTokenCount - INSTRUCTION_TOKEN_COUNT) / 2);

  /** Returns null for a truncated reply. Streams, since fetch waits only 300 s for headers. */
  async function requestReply(request: ChunkRequest): Promise<string | null> {
    const stream = await client.chat.completions.create(
      {
        model: settings.model,
        messages: buildMessages(request.material, request.cardCount, request.attempt),
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'study_cards', schema: REPLY_JSON_SCHEMA },
        },
        max_tokens: tokenCount,
        temperature: 0.3,
        stream: true,
      },
      { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
    );
    let content = '';
    for await (const {
      choices: [choice],
    } of stream) {
      content += choice?.delta.content ?? '';
      if (choice?.finish_reason) return choice.finish_reason === 'length' ? null : content;
    }
    // The client also ends a stream without an error when its signal aborts.
    throw new Error('The stream ended without a finish_reason');
  }

  async function generateSequentially(requests: ChunkRequest[]): Promise<GeneratedCard[]> {
    const cards: GeneratedCard[] = [];
    for (const request of requests) cards.push(...(await generateForChunk(request)));
    return cards;
  }

  async function generateForChunk(request: ChunkRequest): Promise<GeneratedCard[]> {
    const { material } = request;
    const cardCount = Math.ceil(request.cardCount / 2);
    let content: string | null;
    try {
      content = await requestReply(request);
    } catch (error) {
      if (!isContextOverflow(error) || material.length <= MIN_CHUNK_LENGTH) {
        throw toGenerationError(error);
      }
      const parts = splitIntoChunks(material, Math.ceil(material.length * 0.6));
      return generateSequentially(parts.map((part) => ({ ...request, material: part, cardCount })));
    }
    if (content !== null) return parseReply(content, material);
    return cardCount < request.cardCount ? generateForChunk({ ...request, cardCount }) : [];
  }

  return ({ text, attempt }) => generateSequentially(planChunkRequests(text, tokenCount, attempt));
}
