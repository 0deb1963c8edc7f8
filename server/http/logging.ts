import type {FastifyReply, FastifyRequest, FastifyServerOptions} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** A mail server's refusal quotes the address that it refuses. */
function withoutEmails(text: string): string {
  return text.replace(/[^\s<>]{1,254}@[^\s<>]+/g, '[email]');
}

/** Leaves out an error's other fields, where drivers put rows and requests. */
function describeError(error: Error): LoggedError {
  const {name, message, stack = '', cause} = error;
  return {
    type: name,
    message: withoutEmails(String(message)),
    stack: stack.match(/^ +at .*$/gm)?.join('\n') ?? '',
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

export function loggerOptions(
  level: string,
  stream: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {err: describeError, req: ({method}) => ({method})},
  };
}

/** Logs the route's pattern alone: a URL can hold a key or a provider's code. */
export async function logRequest(
  {log, method, routeOptions}: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  log[routeOptions.url === '/health' ? 'debug' : 'info'](
    {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
}
