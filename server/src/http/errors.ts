import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal, refuse } from '@workforce/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { DatabaseUnreachable, errorCode } from '../db/engines/engine';

/** SQLSTATE classes that pass: lost connection, deadlock, full disk, shutdown, timeout, I/O. */
const PASSING = /^(08|25006|40|53|55P03|57|58)/;

/** The system is out of disk space or of file handles. */
const EXHAUSTED = /^(ENOSPC|EDQUOT|EFBIG|EMFILE|ENFILE)$/;

/** SQLSTATE class of a value that the database cannot hold. */
const BAD_VALUE = /^22/;

function fromZod({ issues: [issue] }: ZodError): Refusal {
  const field = issue!.path.join('.');
  return refuse.malformed(
    field ? `${field}: ${issue!.message}` : issue!.message,
    field || undefined,
  );
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof ZodError) {
    return fromZod(error);
  }
  const code = errorCode(error);
  if (error instanceof DatabaseUnreachable || PASSING.test(code) || EXHAUSTED.test(code)) {
    return refuse.unavailable();
  }
  if (BAD_VALUE.test(code)) {
    return refuse.malformed('A value cannot be stored as it is');
  }
  if (error.statusCode === 413) {
    return refuse.tooLarge('The request is too large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return refuse.malformed(`The request cannot be read: ${error.message}`);
  }
  return new Refusal(500, 'internal', 'Something went wrong on the server. Try again');
}

/** An error as logs may hold it. A database error's other fields quote the row, positions and all. */
export function loggable(error: unknown): { code: string; stack: string | undefined } {
  return { code: errorCode(error), stack: error instanceof Error ? error.stack : String(error) };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    request.log.error({ org: request.pass?.orgId, error: loggable(error) }, 'request failed');
  }
  if (refusal.details.retryAfterS) {
    reply.header('retry-after', refusal.details.retryAfterS);
  }
  reply.removeHeader('content-disposition');
  reply.code(refusal.status).type('application/json; charset=utf-8').send(refusal.toBody());
}

const BROKEN_HTTP: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal(431, 'too_large', 'The address and headers are too large'),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'too_slow', 'The request took too long to arrive'),
};

/** Answers what Node's parser gave up on, for which there is no request or reply object. */
export function answerBrokenHttp(error: Error, socket: Socket): void {
  const refusal =
    BROKEN_HTTP[errorCode(error)] ?? refuse.malformed('The request is not valid HTTP');
  const body = JSON.stringify(refusal.toBody());
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nconnection: close\r\n` +
        `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
