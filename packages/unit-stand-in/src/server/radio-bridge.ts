import type { Server } from "node:http";

import { WebSocketServer, type WebSocket } from "ws";

import { LARGEST_MTU, LinkFault, type Cancel, type Radio } from "@relay-control/unit-protocol";

function bridgeScan(radio: Radio, socket: WebSocket): void {
  const stop = radio.scan(
    (found) => socket.send(JSON.stringify({ found })),
    (fault) => socket.send(JSON.stringify({ fault })),
  );
  socket.on("close", stop);
}

function bridgeConnection(radio: Radio, id: string, socket: WebSocket): void {
  const connection = radio.connect(id, () => socket.close());
  const report = (step: Promise<number | void>): void =>
    void step
      .then(
        (mtu) => ({ done: mtu ?? 0 }),
        (error: unknown) => ({ fault: error instanceof LinkFault ? error.kind : "dropped" }),
      )
      .then((outcome) => socket.send(JSON.stringify(outcome)));

  report(connection.opened);
  connection.listen((chunk) => socket.send(chunk));
  socket.on("message", (data: Buffer, isChunk) =>
    report(isChunk ? connection.write(data) : connection.requestMtu(Number(data.toString()) || 0)),
  );
  socket.on("close", () => connection.close());
}

/**
 * Lends a radio to a browser or a simulator: a socket to `/radio/scan` is a scan, and one to
 * `/radio/units/<id>` a connection. Binary frames are Bluetooth values; text frames are the rest.
 */
export function bridgeRadio(server: Server, radio: Radio): Cancel {
  const sockets = new WebSocketServer({ server, maxPayload: LARGEST_MTU * 2 });
  sockets.on("connection", (socket, { url = "" }) => {
    socket.on("error", () => socket.terminate());
    const id = /^\/radio\/units\/(.+)$/.exec(url)?.[1];
    if (id) bridgeConnection(radio, id, socket);
    else if (url === "/radio/scan") bridgeScan(radio, socket);
    else socket.close();
  });
  return () => {
    for (const socket of sockets.clients) socket.terminate();
  };
}
