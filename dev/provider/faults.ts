import { Router, type Response } from 'express';

import { sendText } from './sendText';

const PARTIAL_BODY = '#EXTM3U\n#EXTINF:-1,First channel\nhttp://127.0.0.1/1.ts\n#EXTINF:-1,Sec';

const FAULT_RESPONSES = {
  '403': (response: Response) => response.sendStatus(403),
  '404': (response: Response) => response.sendStatus(404),
  '429': (response: Response) => response.sendStatus(429),
  '502': (response: Response) => response.sendStatus(502),
  '503': (response: Response) => response.sendStatus(503),
  '512': (response: Response) => response.status(512).end(),
  '884': (response: Response) => response.status(884).end(),
  blocked: (response: Response) => response.send('Blocked'),
  html: (response: Response) => response.send('<html><body>Access denied</body></html>'),
  empty: (response: Response) => response.end(),
  error: (response: Response) => response.json({ error: 'Too many requests' }),
  huge: (response: Response) => sendText(response, Array<string>(400).fill(' '.repeat(1024 ** 2))),
  stall: (response: Response) => response.write(PARTIAL_BODY),
  cut: (response: Response) =>
    response
      .set('Content-Length', String(PARTIAL_BODY.length * 2))
      .write(PARTIAL_BODY, () => response.destroy()),
};

export type Fault = keyof typeof FAULT_RESPONSES;

function isFault(name: string): name is Fault {
  return Object.hasOwn(FAULT_RESPONSES, name);
}

/** Answers each request with the next of `faults`. `POST /faults/403?count=2` appends to them. */
export function createFaultRouter(faults: Fault[]): Router {
  return Router()
    .post('/faults/:name', ({ params: { name }, query }, response) => {
      if (!isFault(name)) return response.status(404).send(`Unknown fault name=${name}\n`);
      faults.push(...Array<Fault>(Number(query.count ?? 1)).fill(name));
      response.sendStatus(204);
    })
    .use((_request, response, next) => {
      const fault = faults.shift();
      if (fault) FAULT_RESPONSES[fault](response);
      else next();
    });
}
