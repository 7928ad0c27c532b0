import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const HOST = '127.0.0.1';

/** One client's network link to a loopback port. */
export class TcpProxy {
  private state: 'open' | 'dropped' | 'stalled' = 'open';
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.accept(socket));

  private constructor(private readonly targetPort: number) {}

  static async start(targetUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(Number(new URL(targetUrl).port));
    await once(proxy.server.listen(0, HOST), 'listening');
    return proxy;
  }

  get url(): string {
    return `http://${HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  /** Closes every connection, and each new one until `restore`. */
  drop(): void {
    this.state = 'dropped';
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** Holds all data until `restore`, as TCP does while Wi-Fi loses every packet. */
  stall(): void {
    this.state = 'stalled';
    this.sockets.forEach((socket) => socket.pause());
  }

  restore(): void {
    this.state = 'open';
    this.sockets.forEach((socket) => socket.resume());
  }

  private accept(clientSocket: Socket): void {
    if (this.state === 'dropped') return void clientSocket.destroy();
    const serverSocket = connect({ host: HOST, port: this.targetPort, noDelay: true });
    this.forward(clientSocket, serverSocket);
    this.forward(serverSocket, clientSocket);
  }

  // Not `pipe`, which resumes a paused source when its destination drains.
  private forward(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on('data', (data) => destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
    if (this.state === 'stalled') source.pause();
  }
}
