import { APP_LINK_PATHS } from '@offmarket/shared/app-links'
import { refusalWith } from './failures'
import type { App } from './route'

/** The files by which iOS and Android learn that this server's mailed links may open the app. */
export function appLinkRoutes(app: App) {
  const { id, appleTeamId, androidFingerprints } = app.ctx.settings.phoneApp

  app.get('/.well-known/apple-app-site-association', async () => {
    if (!appleTeamId) throw refusalWith(404)
    const components = APP_LINK_PATHS.map((path) => ({ '/': `${path}*` }))
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] } }
  })

  app.get('/.well-known/assetlinks.json', async () => {
    if (!androidFingerprints) throw refusalWith(404)
    const target = {
      namespace: 'android_app',
      package_name: id,
      sha256_cert_fingerprints: androidFingerprints,
    }
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
  })
}
