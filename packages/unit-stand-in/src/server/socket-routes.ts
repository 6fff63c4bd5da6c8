import type { Server } from "node:http";

import { WebSocketServer, type WebSocket } from "ws";

import { LARGEST_MTU, LinkError, type Cancel, type Radio } from "@relay-control/unit-protocol";

import type { Lan } from "../model/lan";

function bridgePhone(lan: Lan, socket: WebSocket): void {
  const send = (wifi: boolean): void => socket.send(JSON.stringify({ wifi }));
  send(lan.isPhoneOnWifi);
  socket.on("close", lan.subscribe(send));
}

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
        (error: unknown) => ({ fault: error instanceof LinkError ? error.kind : "dropped" }),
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
 * A socket to `/phone` hears whether the phone is on Wi-Fi.
 */
export function serveSockets(server: Server, radio: Radio, lan: Lan): Cancel {
  const sockets = new WebSocketServer({ server, maxPayload: LARGEST_MTU * 2 });
  sockets.on("connection", (socket, { url = "" }) => {
    socket.on("error", () => socket.terminate());
    const id = /^\/radio\/units\/(.+)$/.exec(url)?.[1];
    if (id) bridgeConnection(radio, id, socket);
    else if (url === "/radio/scan") bridgeScan(radio, socket);
    else if (url === "/phone") bridgePhone(lan, socket);
    else socket.close();
  });
  return () => {
    for (const socket of sockets.clients) socket.terminate();
  };
}
