import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const LOOPBACK_ADDRESS = '127.0.0.1';
const FINAL_TEXT_FRAME = 0x81;

/**
 * A fault decides what becomes of one request. `forward(headers?)` sends it to the site.
 * Returning null closes the connection without a response.
 *
 * @typedef {{status: number, headers: object, body: Buffer | string}} Response
 * @typedef {(forward: Function, request: object) => Promise<Response | null>} Fault
 */

const forwardUnchanged = forward => forward();

export const dropRequest = async () => null;

export const dropResponse = async forward => {
  await forward();
  return null;
};

export const duplicateRequest = async forward => {
  const [response] = await Promise.all([forward(), forward()]);
  return response;
};

export const expireToken = forward =>
  forward({ authorization: 'Bearer expired' });

export const neverRespond = () => new Promise(() => {});

export const respondWithJson = (status, body) => async () => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

export const respondWithHtml = status => async () => ({
  status,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Accept the terms to use the guest Wi-Fi</body></html>',
});

/** `fault` holds requests until `release()`. `arrival` resolves when the first one is held. */
export const createRequestHold = () => {
  const hold = {};
  const releasePromise = new Promise(resolve => {
    hold.release = resolve;
  });
  hold.arrival = new Promise(resolve => {
    hold.fault = async forward => {
      resolve();
      await releasePromise;
      return forward();
    };
  });
  return hold;
};

const forwardRequest = async (port, request, headers) => {
  const siteRequest = http.request({
    host: LOOPBACK_ADDRESS,
    port,
    method: request.method,
    path: request.path,
    headers: { ...request.headers, ...headers },
  });
  const [response] = await once(siteRequest.end(request.body), 'response');
  const body = await buffer(response);
  return { status: response.statusCode, headers: response.headers, body };
};

const forwardWebSocket = (port, request, socket) => {
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  const siteSocket = net.connect(port, LOOPBACK_ADDRESS);
  siteSocket.write(
    `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
  );
  pipeline(socket, siteSocket, socket, () => {});
};

const trackSocket = (openSockets, socket) => {
  openSockets.add(socket);
  socket.on('close', () => openSockets.delete(socket));
};

const matchesRule = (request, { method = request.method, path = '/' }) =>
  request.method === method && request.path.startsWith(path);

/** Starts an HTTP proxy on loopback in front of a test site. Sign in with its `getLogin()`. */
export const startFaultProxy = async site => {
  const { hostname, port: sitePort } = new URL(site.url);
  const requests = [];
  const sockets = new Set();
  const webSockets = new Set();
  let webSocketRequestCount = 0;
  let areWebSocketsRefused = false;
  let rules = [];

  const selectFault = request => {
    for (const rule of rules.filter(item => matchesRule(request, item))) {
      rule.matchCount += 1;
      const faultNumber = rule.matchCount - rule.skipCount;
      if (faultNumber >= 1 && faultNumber <= rule.count) {
        return rule.fault;
      }
    }
    return forwardUnchanged;
  };

  const handleRequest = async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await buffer(incoming) };
    requests.push(request);
    const response = await selectFault(request)(
      extraHeaders => forwardRequest(sitePort, request, extraHeaders),
      request,
    );
    if (response) {
      outgoing.writeHead(response.status, response.headers).end(response.body);
    } else {
      outgoing.destroy();
    }
  };

  const server = http.createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(error => outgoing.destroy(error)),
  );
  server.on('connection', socket => trackSocket(sockets, socket));
  server.on('upgrade', (request, socket) => {
    webSocketRequestCount += 1;
    trackSocket(webSockets, socket);
    if (areWebSocketsRefused) {
      socket.destroy();
    } else {
      forwardWebSocket(sitePort, request, socket);
    }
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const hostName = `${hostname}:${server.address().port}`;

  return {
    hostName,
    getLogin: username => ({ ...site.getLogin(username), hostName }),

    /** Applies `fault` to `count` matching requests, after letting `skipCount` of them pass. */
    addRule: ({ method, path, fault, skipCount = 0, count = Infinity }) => {
      rules.push({ method, path, fault, skipCount, count, matchCount: 0 });
    },
    clearRules: () => {
      rules = [];
    },

    /** Lists the requests received so far, optionally by `method` and `path` prefix. */
    listRequests: (filter = {}) =>
      requests.filter(request => matchesRule(request, filter)),
    clearRequests: () => {
      requests.length = 0;
    },

    countOpenWebSockets: () => webSockets.size,
    countWebSocketRequests: () => webSocketRequestCount,
    /** Sends `text`, of at most 125 ASCII characters, to the phone as if the site had sent it. */
    sendWebSocketMessage: text => {
      const header = Buffer.from([FINAL_TEXT_FRAME, text.length]);
      const frame = Buffer.concat([header, Buffer.from(text)]);
      webSockets.forEach(socket => socket.write(frame));
    },
    refuseWebSockets: () => {
      areWebSocketsRefused = true;
    },

    close: async () => {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
};
