import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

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

/** Every failure leaves as `{message}`, fit to show as it is. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof Refusal) {
    reply.code(status).send({ message: clientMessage(error, status) });
    return;
  }
  request.log.error({ err: error }, 'request failed');
  reply.code(500).send({ message: 'Something went wrong on our side. Please try again.' });
}
