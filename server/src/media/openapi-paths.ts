import type { Documentation } from 'express-zod-api';

type PathItem = Parameters<Documentation['addPath']>[1];
type Operation = NonNullable<PathItem['post']>;

const BINARY = { schema: { type: 'string', format: 'binary' } } as const;
const INTEGER = { schema: { type: 'integer' } } as const;
const MEDIA_KEY_PARAMETER = {
  name: 'mediaKey',
  in: 'path',
  required: true,
  schema: { type: 'string', format: 'uuid' },
} as const;
const TUS_VERSION_HEADER = {
  name: 'Tus-Resumable',
  in: 'header',
  required: true,
  schema: { type: 'string', enum: ['1.0.0'] },
} satisfies NonNullable<Operation['parameters']>[number];

function describeJson(schemaName: string): NonNullable<Operation['responses']>[string] {
  const schema = { $ref: `#/components/schemas/${schemaName}` };
  return { description: schemaName, content: { 'application/json': { schema } } };
}

/** Adds the routes of `createMediaRouter`, which have no zod schemas. */
export function addMediaPaths(document: Documentation): void {
  const { security, responses } = document.rootDoc.paths?.['/media/{mediaKey}']?.get ?? {};
  const completeOperation = (operation: Operation): Operation => ({
    ...operation,
    security,
    responses: { ...operation.responses, 400: responses?.['400'] },
  });
  const fileSchema = { type: 'object' as const, properties: { file: BINARY.schema } };

  document.addPath('/media', {
    post: completeOperation({
      operationId: 'uploadMedia',
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: { ...fileSchema, required: ['file'] } } },
      },
      responses: { 200: describeJson('Media') },
    }),
  });
  document.addPath('/media/{mediaKey}/content', {
    get: completeOperation({
      operationId: 'getMediaContent',
      parameters: [MEDIA_KEY_PARAMETER],
      responses: { 200: { description: 'The file', content: { '*/*': BINARY } } },
    }),
  });
  document.addPath('/media/uploads', {
    post: completeOperation({
      operationId: 'createRecordingUpload',
      parameters: [
        TUS_VERSION_HEADER,
        { name: 'Upload-Length', in: 'header', required: true, ...INTEGER },
      ],
      responses: {
        201: {
          description: 'The last segment of Location is the mediaKey',
          headers: { Location: { schema: { type: 'string' } } },
        },
      },
    }),
  });
  document.addPath('/media/uploads/{mediaKey}', {
    head: completeOperation({
      operationId: 'getRecordingUploadOffset',
      parameters: [MEDIA_KEY_PARAMETER, TUS_VERSION_HEADER],
      responses: {
        200: {
          description: 'The bytes received so far',
          headers: { 'Upload-Offset': INTEGER, 'Upload-Length': INTEGER },
        },
      },
    }),
    patch: completeOperation({
      operationId: 'appendToRecordingUpload',
      parameters: [
        MEDIA_KEY_PARAMETER,
        TUS_VERSION_HEADER,
        { name: 'Upload-Offset', in: 'header', required: true, ...INTEGER },
      ],
      requestBody: { required: true, content: { 'application/offset+octet-stream': BINARY } },
      responses: { 204: { description: 'Appended', headers: { 'Upload-Offset': INTEGER } } },
    }),
    delete: completeOperation({
      operationId: 'cancelRecordingUpload',
      parameters: [MEDIA_KEY_PARAMETER, TUS_VERSION_HEADER],
      responses: { 204: { description: 'Cancelled' } },
    }),
  });
}
