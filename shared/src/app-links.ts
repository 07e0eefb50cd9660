/**
 * The beginnings of the paths that mails to sellers lead to, which a phone hands to the app.
 * Invite links are left to the browser: they are for investors, some of whom also have this app.
 */
export const APP_LINK_PATHS = ['/sign-in-link', '/conversation/']
