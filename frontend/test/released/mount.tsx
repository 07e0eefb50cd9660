import { QueryClientProvider } from '@tanstack/react-query'
import { renderHook } from '@testing-library/react-native'
import { queryClient } from '@/services/api'

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
)

/** Runs a hook as a screen would. `current` is what it last returned. */
export const mount = (hook) => renderHook(hook, { wrapper }).result
