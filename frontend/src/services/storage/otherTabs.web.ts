export function onWriteInOtherTab(listener: (key: string, value: string | null) => void) {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== null) listener(key, newValue)
  })
}
