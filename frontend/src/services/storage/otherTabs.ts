type Listener = (key: string, value: string | null) => void

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onWriteInOtherTab: (listener: Listener) => void = () => {}
