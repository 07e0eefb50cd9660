const KEY = 'offmarket.session'

/** Read afresh each time, since every tab of the browser shares one sign-in. */
export const vault = {
  async load() {},
  read: () => localStorage.getItem(KEY),
  async write(text: string | null) {
    if (text === null) localStorage.removeItem(KEY)
    else localStorage.setItem(KEY, text)
  },
  // Browsers offer locks only over HTTPS and on localhost.
  exclusively: async <Result>(work: () => Promise<Result>): Promise<Result> =>
    window.isSecureContext ? navigator.locks.request(KEY, work) : work(),
}
