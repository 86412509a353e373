import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

const ERROR_FACTS = ['code', 'status', 'httpStatusCode', 'apiError'];

/** Logs hold no receipt, install id or address, whichever part of Fastify writes the line. */
export const loggerFor = (stream: LogStream): FastifyServerOptions['logger'] => ({
  stream,
  base: undefined,
  serializers: {
    // The route and not the URL, which is whatever the caller made it.
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    // The stores' libraries put the receipt into their messages and stacks.
    err: (error) => ({
      ...Object.fromEntries(Object.entries(error).filter(([key]) => ERROR_FACTS.includes(key))),
      type: error.name === 'Error' ? error.constructor.name : error.name,
      message: '',
      stack: error.stack?.match(/^ {4}at .*/m)?.[0].trim() ?? '',
    }),
  },
});
