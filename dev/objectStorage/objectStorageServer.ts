import path from 'node:path';

import cors from 'cors';
import express, { type Request, type Response } from 'express';

import { startHttpServer } from '@/dev/stack/httpServer';
import type { RunningService } from '@/dev/stack/serviceGroup';

import { LocalObjectStorage } from './localObjectStorage';
import { type UrlGrant, verifyUrl } from './urlSigning';

/** Answers with the storage's directory, so that tests of a running stack can inspect its objects. */
export const DIRECTORY_ROUTE = '/directory';

interface ObjectStorageServerOptions {
  host: string;
  port: number;
  directory: string;
}

function isPermitted(grant: UrlGrant, request: Request): boolean {
  if (grant.method === 'GET') return request.method === 'GET' || request.method === 'HEAD';
  return request.method === 'PUT' && request.get('content-length') === String(grant.bytes);
}

async function handleSignedRequest(storage: LocalObjectStorage, request: Request, response: Response): Promise<void> {
  const grant = verifyUrl(new URL(request.url, `http://${request.host}`));
  if (!grant || !isPermitted(grant, request)) {
    response.sendStatus(403);
    return;
  }

  if (grant.method === 'PUT') {
    const isStored = await storage.putPart(grant.uploadId, grant.partNumber, request);
    response.sendStatus(isStored ? 200 : 404);
    return;
  }

  const object = await storage.findObjectFile(grant.path);
  if (!object) {
    response.sendStatus(404);
    return;
  }
  if (grant.fileName) response.set('content-disposition', `attachment; filename="${grant.fileName}"`);
  // `sendFile` answers Range requests.
  response.type(object.contentType).sendFile(object.file, { dotfiles: 'allow' });
}

/** Serves the signed URLs of a `LocalObjectStorage` in `directory`, with the status codes of S3. */
export function startObjectStorageServer({
  host,
  port,
  directory,
}: ObjectStorageServerOptions): Promise<RunningService> {
  const storage = new LocalObjectStorage(path.resolve(directory), `http://${host}:${port}`);
  const app = express()
    .use(cors())
    .get(DIRECTORY_ROUTE, (_request, response) => void response.json(storage.directory))
    .use((request, response) =>
      handleSignedRequest(storage, request, response).catch((error: unknown) => {
        // A client that disconnects during a part is routine.
        if (!request.readableAborted) throw error;
      }),
    );
  return startHttpServer(app, host, port);
}
