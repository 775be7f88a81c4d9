import pinoHttp from 'pino-http';
import { describeError } from '../log.js';

// The route's pattern stands in for the URL. No header, body or network address is logged.
export const logRequests = ({ log }) =>
  pinoHttp({
    logger: log,
    wrapSerializers: false,
    serializers: {
      err: describeError,
      req: ({ id, method }) => ({ id, method }),
      res: ({ statusCode, req }) => ({ statusCode, route: req.route?.path }),
    },
    customLogLevel: (_request, { statusCode }) =>
      statusCode >= 500 ? 'error' : 'info',
  });
