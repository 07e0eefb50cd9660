import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { LOOPBACK } from '../../bench/support/processes'
import { scope } from './run'

/** Stands between the product and a local service, so that a run can take the service away. */
export async function gateTo(serviceUrl: string) {
  const url = new URL(serviceUrl)
  if (url.hostname !== LOOPBACK) throw new Error(`Fault runs load only ${LOOPBACK}.`)
  const servicePort = Number(url.port)
  const sockets = new Set<Socket>()
  let state = 'open'
  let turnedAway = 0

  function hold(socket: Socket) {
    sockets.add(socket)
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket))
  }
  const gate = createServer({ noDelay: true }, (near) => {
    hold(near)
    if (state !== 'open') turnedAway++
    if (state === 'down') near.resetAndDestroy()
    if (state !== 'open') return
    const far = hold(connect({ port: servicePort, host: LOOPBACK, noDelay: true }))
    near.pipe(far).pipe(near)
    near.on('close', () => far.destroy())
    far.on('close', () => near.destroy())
  })
  await once(gate.listen(0, LOOPBACK), 'listening')
  url.port = String((gate.address() as AddressInfo).port)

  function down() {
    state = 'down'
    for (const socket of sockets) socket.destroy()
  }
  scope.defer(() => (down(), gate.close()))

  return {
    url: url.href.replace(/\/$/, ''),
    turnedAway: () => turnedAway,
    /** Connections break, and new ones are reset. */
    down,
    /** Connections stay open and never carry another byte, as when a host loses power. */
    silence() {
      state = 'silent'
      for (const socket of sockets) socket.unpipe().resume()
    },
    open: () => void (state = 'open'),
  }
}
