import { randomUUID } from 'node:crypto';
import { LogController } from 'fastify';
import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';
import { loggedError } from './loggedError';

/** Names the route by its pattern: the address itself holds ids, positions and typed text. */
export function logRequest(request: FastifyRequest, status: number, ms = 0): void {
  const { method, routeOptions } = request;
  const line = { method, route: routeOptions.url ?? null, status, ms: Math.round(ms * 10) / 10 };
  request.log.info(line, 'request');
}

/** Fastify's own lines are off or replaced, since they quote the address. */
class RequestLines extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    logRequest(request, reply.statusCode, reply.elapsedTime);
  }

  override headersAlreadySent(err: Error, request: FastifyRequest): void {
    request.log.warn({ err }, 'reply was already sent');
  }
}

/** JSON lines on standard output that hold no token, address, position or personal text. */
export function logOptions(
  settings: Settings,
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'genReqId'> {
  return {
    genReqId: () => randomUUID(),
    logController: new RequestLines({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { err: loggedError },
      hooks: {
        // Given no words of its own, a line would take the error's message.
        logMethod([fields, words = 'failed', ...rest], write) {
          if (typeof fields === 'string') write.call(this, fields);
          else write.call(this, fields, words, ...rest);
        },
      },
    },
  };
}
