import {
  LinkError,
  type Advertisement,
  type LinkErrorKind,
  type Radio,
  type RadioConnection,
  type RadioState,
  type ScanFault,
} from "@relay-control/unit-protocol";

type ScanMessage = { found: Advertisement } | { fault: ScanFault };
type StepMessage = { done: number } | { fault: LinkErrorKind };

/** Settles once every connection that the app has ended is over for the stand-in too. */
let closings: Promise<unknown> = Promise.resolve();

function connectOver(openSocket: () => WebSocket, onLost: () => void): RadioConnection {
  let socket: WebSocket | null = null;
  // The stand-in answers the opening, each MTU request and each write, in order.
  const steps: ((message: StepMessage) => void)[] = [];
  let onChunk: ((chunk: Uint8Array) => void) | null = null;
  let phase: "opening" | "open" | "closed" = "opening";

  const nextAnswer = (): Promise<number> =>
    new Promise((resolve, reject) =>
      steps.push((message) =>
        "done" in message ? resolve(message.done) : reject(new LinkError(message.fault)),
      ),
    );
  const ask = (data: string | Uint8Array<ArrayBuffer>): Promise<number> => {
    if (phase !== "open") return Promise.reject(new LinkError("dropped"));
    socket?.send(data);
    return nextAnswer();
  };
  const close = (): void => {
    phase = "closed";
    const ending = socket;
    socket = null;
    if (ending && ending.readyState === ending.OPEN) {
      const closed = new Promise((resolve) => ending.addEventListener("close", resolve));
      closings = closings.then(() => closed);
    }
    ending?.close();
    for (const step of steps.splice(0)) step({ fault: "dropped" });
  };

  // Or the stand-in would count one connection more than the app holds.
  void closings.then(() => {
    if (phase === "closed") return;
    socket = openSocket();
    socket.binaryType = "arraybuffer";
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data === "string") steps.shift()?.(JSON.parse(data) as StepMessage);
      else if (phase === "open") onChunk?.(new Uint8Array(data));
    };
    socket.onclose = () => {
      const wasOpen = phase === "open";
      close();
      if (wasOpen) onLost();
    };
  });
  return {
    opened: nextAnswer().then(() => {
      if (phase === "opening") phase = "open";
    }),
    requestMtu: (wanted) => ask(String(wanted)),
    listen: (listener) => void (onChunk = listener),
    write: async (chunk) => void (await ask(chunk.slice())),
    close,
  };
}

/** The stand-in's virtual radio, for the browser and for simulators, which have no Bluetooth. */
export function socketRadio(standInUrl: string): Radio {
  const open = (path: string): WebSocket =>
    new WebSocket(`${standInUrl.replace(/^http/, "ws")}/radio/${path}`);
  const askState = (path: string, method: string): Promise<RadioState> =>
    fetch(standInUrl + path, { method })
      .then(async (response) => ((await response.json()) as { state: RadioState }).state)
      .catch(() => "unsupported");

  return {
    state: () => askState("/radio", "GET"),
    requestPermission: async () => void (await askState("/radio/permission", "POST")),
    scan(onFound, onFault) {
      const socket = open("scan");
      socket.onmessage = ({ data }: MessageEvent<string>) => {
        const message = JSON.parse(data) as ScanMessage;
        if ("found" in message) onFound(message.found);
        else onFault(message.fault);
      };
      socket.onclose = () => onFault("failed");
      return () => {
        socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
    connect: (id, onLost) => connectOver(() => open(`units/${encodeURIComponent(id)}`), onLost),
  };
}
