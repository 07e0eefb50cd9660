import { queryOnce } from '../../backend/test/support/database'
import { startCluster } from '../../bench/support/postgres'
import { stop } from '../../bench/support/processes'
import { scope, until } from './run'

/** A PostgreSQL server of the run's own. DATABASE_URL is never used, since runs stop the server. */
export async function ownPostgres() {
  const cluster = await startCluster(scope)
  let { child } = cluster
  const ready = () => until(() => queryOnce(cluster.url, 'select 1').catch(() => false))
  await ready()
  scope.defer(() => stop(child, 'SIGQUIT'))

  return {
    url: cluster.url,
    /** SIGINT is PostgreSQL's orderly stop. SIGQUIT is a crash, which it recovers from by its log. */
    stop: (signal: 'SIGINT' | 'SIGQUIT') => stop(child, signal),
    async start() {
      child = await cluster.start()
      await ready()
    },
  }
}
