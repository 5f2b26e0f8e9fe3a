import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { DATABASE_AWAY, Refusal } from './refusal';
import type { Api } from './routes';

const TRANSPORT_MESSAGES: Record<number, string> = {
  413: 'That is too large to send.',
  415: 'This route does not take that content type.',
};

/** Our schemas give whole sentences. Zod's own wording needs the field's name to be of use. */
function validationMessage({ validation = [], validationContext }: FastifyError): string {
  const [{ message = 'Invalid input', instancePath = '' } = {}] = validation;
  const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
  return message.endsWith('.') ? message : `Check ${field}. ${message}.`;
}

function clientMessage(error: FastifyError, status: number): string {
  if (error instanceof Refusal) return error.message;
  if (error.validation) return validationMessage(error);
  return TRANSPORT_MESSAGES[status] ?? 'The request could not be read.';
}

/** What a client is told of an error that is not its fault. */
export const ourFailure = (error: unknown): { status: number; message: string } =>
  isOutage(error)
    ? { status: 503, message: DATABASE_AWAY }
    : { status: 500, message: 'Something went wrong on our side. Please try again.' };

/** Every failure leaves as `{message}`, fit to show as it is. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof Refusal) {
    reply.code(status).send({ message: clientMessage(error, status) });
    return;
  }
  request.log.error({ err: error }, 'request failed');
  const { status: ourStatus, message } = ourFailure(error);
  reply.code(ourStatus).send({ message });
}

/** A request with no session or no route never reaches a route's rate limit, so it counts here. */
export function handleFailures(api: Api): void {
  const count = api.rateLimit();
  api.setErrorHandler(async (error: FastifyError, request, reply) => {
    try {
      if (error.statusCode === 401) await count.call(api, request, reply);
      sendError(error, request, reply);
    } catch (tooFast) {
      sendError(tooFast as FastifyError, request, reply);
    }
    return reply;
  });
  api.setNotFoundHandler({ preHandler: count }, () => {
    throw new Refusal('missing', 'There is nothing at that address.');
  });
}
